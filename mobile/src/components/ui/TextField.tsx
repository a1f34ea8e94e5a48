import { t } from 'i18next';
import type { ReactNode, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Field, getControlClasses, type FieldProps } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  isCompact,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const fieldProps = { label, hint, error, isCompact, className };
  return (
    <Field {...fieldProps}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`w-full py-2 text-[16px] text-foreground ${getControlClasses(fieldProps)} ${inputProps.multiline ? 'h-36' : ''}`}
        {...inputProps}
      />
    </Field>
  );
}

/** Each platform's keypad that has both digits and a slash. */
export function getDateFieldProps(): TextInputProps {
  return {
    placeholder: t('common.datePlaceholder'),
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  };
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
