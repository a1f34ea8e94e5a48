import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes a full-size touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-4 active:opacity-70"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-background" />
      </View>
    </Pressable>
  );
}
