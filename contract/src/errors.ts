import { z } from 'zod';

/** Clients branch on these codes; the accompanying message is for developers. */
export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  invalid_image: 400,
  invalid_receipt: 400,
  unauthenticated: 401,
  plan_required: 402,
  not_found: 404,
  reference_unavailable: 404,
  active_ad_limit_reached: 409,
  photo_limit_reached: 409,
  limit_reached: 409,
  invalid_status_change: 409,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

const fieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'ambiguous',
  'too_small',
  'too_big',
  'too_long',
  'future_date',
  'before_acquisition',
  'not_zero_km',
  'catalogue_mismatch',
]);
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), fieldErrorCodeSchema).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refinement selects its field error code by using the code as its message. */
export function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const declaredCode = fieldErrorCodeSchema.safeParse(issue.message);
  if (declaredCode.success) return declaredCode.data;
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'required' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_big';
  return 'invalid';
}

/** Keys are dotted field paths; `rootName` names an issue of the whole value. */
export function toFieldErrors(error: z.core.$ZodError, rootName = 'body'): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || rootName] ??= getFieldErrorCode(issue);
  }
  return fields;
}
