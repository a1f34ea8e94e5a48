import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Field, getControlClasses, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SelectFieldProps<Choice> extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  isDisabled?: boolean;
  /** Opens the picker, which resolves to undefined when it is dismissed. */
  onChoose(): Promise<Choice | undefined>;
  onChange?(choice: Choice): void;
  onClear?(): void;
}

export function SelectField<Choice>({
  value,
  placeholder,
  isDisabled,
  onChoose,
  onChange,
  onClear,
  ...fieldProps
}: SelectFieldProps<Choice>): ReactNode {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('common.choose'));
  const isClearable = Boolean(value) && onClear !== undefined;

  async function openPicker(): Promise<void> {
    const choice = await onChoose();
    if (choice !== undefined) onChange?.(choice);
  }

  return (
    <Field {...fieldProps}>
      <View className="justify-center">
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={isDisabled}
          onPress={openPicker}
          className={`flex-row items-center gap-1 py-2 active:opacity-70 ${getControlClasses(fieldProps)} ${isDisabled ? 'opacity-40' : ''}`}
        >
          <AppText
            color={value ? 'foreground' : 'muted'}
            className="flex-1"
            numberOfLines={fieldProps.isCompact ? 1 : 3}
          >
            {text}
          </AppText>
          {isClearable ? (
            <View className="w-5" />
          ) : (
            <Icon name="chevron-down" color="muted" size={16} />
          )}
        </Pressable>
        {isClearable && (
          <View className="absolute right-0">
            <IconButton
              variant="plain"
              icon="close-circle"
              color="muted"
              label={t('common.clearField', { label: fieldProps.label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
