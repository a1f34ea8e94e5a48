import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFieldError } from '@/i18n/error-messages';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A field error code or a translated message. */
  error?: string;
  /** A cell of a table row: smaller, and on a card. */
  isCompact?: boolean;
  className?: string;
}

export function getControlClasses({ error, isCompact }: FieldProps): string {
  const sizeClasses = isCompact ? 'min-h-11 bg-background px-2.5' : 'min-h-12 bg-card px-4';
  return `rounded-xl border ${sizeClasses} ${error ? 'border-danger' : 'border-border'}`;
}

export function FieldError({ error }: { error: string }): ReactNode {
  return (
    <AppText role="alert" variant="caption" color="danger">
      {describeFieldError(error)}
    </AppText>
  );
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  hint,
  error,
  isCompact,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      <AppText variant={isCompact ? 'caption' : 'label'} color="muted">
        {label}
      </AppText>
      {children}
      {error ? <FieldError error={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
