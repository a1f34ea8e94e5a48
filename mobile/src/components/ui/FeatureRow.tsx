import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function FeatureRow({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Icon name={icon} color="brand" />
      <AppText className="flex-1">{label}</AppText>
    </View>
  );
}
