import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';

interface ChipProps extends Action {
  /** Undefined for a chip that is a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, isDisabled, icon }: ChipProps): ReactNode {
  const color = isSelected ? 'on-brand' : 'foreground';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full border px-3.5 py-2 ${isSelected ? 'border-brand bg-brand' : 'border-border bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways to the edges of a parent that has the screen's padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
