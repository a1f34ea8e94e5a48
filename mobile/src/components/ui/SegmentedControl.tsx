import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl border border-border bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            className="min-h-11 shrink grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-2 ${isSelected ? 'bg-brand' : 'bg-card'}`}
            >
              <AppText variant="label" color={isSelected ? 'on-brand' : 'muted'} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
