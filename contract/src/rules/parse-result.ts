/** `value` is null for empty text, and also when `error` says why the text was refused. */
export interface ParseResult<Value> {
  value: Value | null;
  error?: 'invalid' | 'ambiguous';
}

export const EMPTY_RESULT: ParseResult<never> = { value: null };
export const INVALID_RESULT: ParseResult<never> = { value: null, error: 'invalid' };
export const AMBIGUOUS_RESULT: ParseResult<never> = { value: null, error: 'ambiguous' };
