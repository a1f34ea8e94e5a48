import type { FieldErrorCode, FieldErrors } from '@tabelou/contract';
import { t } from 'i18next';
import { ApiError, type ApiErrorCode } from '@/lib/api-error';
import { fields as fieldLabels } from './en';

/** `error` is a field error code, optionally followed by a colon and the limit that was passed. */
export function describeFieldError(error: string): string {
  const [code, limit] = error.split(':') as [FieldErrorCode, string?];
  if (limit && (code === 'too_small' || code === 'too_big' || code === 'too_long')) {
    return t(`fieldLimits.${code}`, { limit });
  }
  return t(`fieldErrors.${code}`, { defaultValue: error });
}

/** Words a refusal whose fields are not on screen, naming each of them. */
export function describeRefusal({
  code,
  fields = {},
}: {
  code: ApiErrorCode;
  fields?: FieldErrors;
}): string {
  const details = Object.entries(fields).flatMap(([name, fieldCode]) =>
    name in fieldLabels
      ? `${t(`fields.${name as keyof typeof fieldLabels}`)}: ${describeFieldError(fieldCode)}`
      : [],
  );
  return details.length > 0
    ? details.join(' · ')
    : t(`errors.${code}`, { defaultValue: t('errors.internal_error') });
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeRefusal(error) : t('errors.internal_error');
}
