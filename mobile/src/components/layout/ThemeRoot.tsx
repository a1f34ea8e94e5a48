import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** Gives the Tailwind colour classes the values of the device's light or dark palette. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]),
        ),
      ),
    [palette],
  );
  return (
    <View className="flex-1" style={colorVariables}>
      <StatusBar style="auto" />
      {children}
    </View>
  );
}
