import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function Section({ title, subtitle, children }: SectionProps): ReactNode {
  return (
    <View className="mt-2 gap-3">
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
