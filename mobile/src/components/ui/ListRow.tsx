import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ListRowContent {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  detail,
  icon,
  isSelected,
  isDestructive,
  onPress,
}: ListRowContent & { onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {icon && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${isDestructive ? 'bg-danger-tint' : 'bg-brand-tint'}`}
        >
          <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />
        </View>
      )}
      <View className="flex-1">
        <AppText
          variant={isSelected ? 'strong' : 'body'}
          color={isDestructive ? 'danger' : 'foreground'}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" color="brand" />}
    </Pressable>
  );
}
