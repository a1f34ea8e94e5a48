import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchInputProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className={`min-h-12 w-full rounded-xl border border-border bg-card pl-10 text-[16px] text-foreground ${value ? 'pr-11' : 'pr-2'}`}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" color="muted" />
      </View>
      {value ? (
        <View className="absolute right-0">
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={t('common.clearText')}
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}
