import {
  toFieldErrors,
  type ErrorCode,
  type ErrorResponse,
  type FieldErrors,
} from '@tabelou/contract';
import type { z } from 'zod';

/** A refusal that the client caused or can act on. Its message is sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A missing prerequisite or invalid input of a command. Its message is one line: cause and fix. */
export class CommandError extends Error {}

export function createValidationError(fields: FieldErrors): ApiError {
  const details = Object.entries(fields).map(([name, code]) => `${name}: ${code}`);
  return new ApiError('validation_failed', `Invalid fields. ${details.join('; ')}`, fields);
}

const MAX_DESCRIBED_ISSUE_COUNT = 10;

export function createSchemaError(error: z.core.$ZodError, rootName: string): ApiError {
  const details = error.issues
    .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`);
  return new ApiError('validation_failed', details.join('; '), toFieldErrors(error, rootName));
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resourceName} has id ${id}.`);
}
