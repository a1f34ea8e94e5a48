import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const VARIANT_CLASSES = {
  display: 'text-[44px] leading-[50px] font-extrabold',
  title: 'text-[28px] leading-[34px] font-extrabold',
  figure: 'text-[22px] leading-[28px] font-extrabold',
  heading: 'text-[18px] leading-[24px] font-bold',
  strong: 'text-[16px] leading-[22px] font-bold',
  body: 'text-[16px] leading-[22px]',
  label: 'text-[14px] leading-[20px] font-semibold',
  detail: 'text-[14px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  badge: 'text-[13px] leading-[18px] font-bold',
  tab: 'text-[11px] leading-[14px] font-semibold',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: palette[color] }}
      {...textProps}
    />
  );
}
