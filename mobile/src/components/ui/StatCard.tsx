import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatCardProps {
  icon: IconName;
  label: string;
  value: string;
  color?: ColorName;
  isCompact?: boolean;
  onPress?(): void;
}

export function StatCard({
  icon,
  label,
  value,
  color,
  isCompact,
  onPress,
}: StatCardProps): ReactNode {
  const content = (
    <View className={`items-center px-2 ${isCompact ? 'py-3' : 'gap-1 py-5'}`}>
      <Icon name={icon} color="brand" size={isCompact ? 20 : 26} />
      <AppText variant={isCompact ? 'strong' : 'heading'} color={color} className="text-center">
        {value}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
  return (
    <Card className={`grow ${isCompact ? 'basis-[28%]' : 'basis-[45%]'}`}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          className="grow active:opacity-70"
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
    </Card>
  );
}

export function StatCardGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
