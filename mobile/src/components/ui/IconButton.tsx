import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  card: 'h-12 w-12 rounded-xl border border-border bg-card',
  brand: 'h-12 w-12 rounded-xl bg-brand',
  floating: 'h-11 w-11 rounded-full bg-background',
  plain: 'h-11 w-11',
};
export type IconButtonVariant = keyof typeof VARIANT_CLASSES;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: IconButtonVariant;
  color?: ColorName;
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  count = 0,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label} (${count})` : label}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${VARIANT_CLASSES[variant]}`}
    >
      <Icon name={icon} size={22} color={variant === 'brand' ? 'on-brand' : color} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1">
          <AppText variant="tab" color="on-brand">
            {count}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
