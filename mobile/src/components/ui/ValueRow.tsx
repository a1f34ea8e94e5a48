import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function ValueRow({ label, value, color }: ValueRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-4">
      <AppText variant="detail" color="muted" className="max-w-[55%]">
        {label}
      </AppText>
      <AppText variant="label" color={color} className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
