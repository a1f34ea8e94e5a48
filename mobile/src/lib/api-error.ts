import type { ErrorCode, FieldErrors } from '@tabelou/contract';

/** `network_error` covers every request without an answer: offline, timeout and TLS failure. */
export type ApiErrorCode = ErrorCode | 'network_error';

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network_error',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: FieldErrors;

  constructor(code: ApiErrorCode, message: string, fields: FieldErrors = {}) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}
