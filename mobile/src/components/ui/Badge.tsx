import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TINT_CLASSES = {
  brand: 'bg-brand-tint',
  danger: 'bg-danger-tint',
  below: 'bg-below-tint',
  near: 'bg-near-tint',
  above: 'bg-above-tint',
};
export type Tone = keyof typeof TINT_CLASSES;

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Read by screen readers in place of `label`. */
  description?: string;
}

export function Badge({ label, tone, icon, description = label }: BadgeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} color={tone} size={15} />}
      <AppText variant="badge" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
