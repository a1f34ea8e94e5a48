import { zodResolver } from '@hookform/resolvers/zod';
import {
  getFieldErrorCode,
  parseModelYear,
  parseTypedDate,
  parseTypedNumber,
  type City,
  type ParseResult,
  type StateCode,
} from '@tabelou/contract';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

/** A form field reads typed text and leaves the value's rules to the contract's schema. */
type TextFieldSchema<Output> = z.ZodType<Output, string>;

function createParsedField<Output>(
  parseText: (text: string) => ParseResult<unknown>,
  schema: z.ZodType<Output>,
): TextFieldSchema<Output> {
  return z
    .string()
    .transform((text, context): unknown => {
      const { value, error } = parseText(text);
      if (error) context.addIssue(error);
      return value;
    })
    .pipe(schema);
}

export function createNumberField<Output>(schema: z.ZodType<Output>): TextFieldSchema<Output> {
  return createParsedField(parseTypedNumber, schema);
}

export function createYearField<Output>(schema: z.ZodType<Output>): TextFieldSchema<Output> {
  return createParsedField(parseModelYear, schema);
}

export function createDateField<Output>(schema: z.ZodType<Output>): TextFieldSchema<Output> {
  return createParsedField(parseTypedDate, schema);
}

export function createTextField<Output>(schema: z.ZodType<Output>): TextFieldSchema<Output> {
  return createParsedField((text) => ({ value: text.trim() || null }), schema);
}

export type CityChoice = Pick<City, 'id' | 'name' | 'state'>;

export function createCityField<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, CityChoice | null> {
  return z
    .custom<CityChoice | null>()
    .transform((city): unknown => city?.id ?? null)
    .pipe(schema);
}

export function toCityChoice({
  cityId,
  city,
  state,
}: {
  cityId: number | null;
  city: string | null;
  state: StateCode | null;
}): CityChoice | null {
  return cityId && city && state ? { id: cityId, name: city, state } : null;
}

/** Gives an issue its field error code as message, followed by a colon and any limit it passed. */
export function encodeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === null) return 'required';
  const code = getFieldErrorCode(issue as z.core.$ZodIssue);
  const limit = issue.inclusive ? (issue.minimum ?? issue.maximum) : undefined;
  return limit === undefined ? code : `${code}:${limit}`;
}

export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return zodResolver(schema, { error: encodeIssue });
}
