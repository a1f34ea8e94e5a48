import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
