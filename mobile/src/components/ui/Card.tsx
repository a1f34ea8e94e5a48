import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = 'gap-2 p-4', ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-border bg-card ${className}`}
      {...viewProps}
    />
  );
}
