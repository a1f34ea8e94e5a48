import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const PRIVATE_FIELD_NAMES = [
  'authorization',
  'token',
  'idToken',
  'pushToken',
  'receipt',
  'plate',
  'contactPhone',
  'purchaseCost',
  'purchaseCostCentavos',
  'extraCosts',
  'extraCostsCentavos',
];
const MAX_CAUSE_DEPTH = 5;
/** PostgreSQL's data exceptions quote the rejected value in their message. */
const DATA_EXCEPTION_CLASS = '22';

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: SerializedError;
}

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `Data exception in ${error.routine}`;
  }
  // `JSON.parse` and `BigInt` quote their input.
  if (error instanceof SyntaxError) return 'Unparsable input';
  return error.message;
}

/**
 * Keeps an allowlist of an error's properties. The others can hold query parameters (Drizzle), a
 * failing row (PostgreSQL) or request headers (axios).
 */
export function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'A non-Error was thrown' };
  const message = getSafeMessage(error);
  return {
    type: error.constructor.name,
    message,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack?.replace(error.message, () => message),
    cause:
      error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** A JSON logger that drops private data. Pass an error under the key `err`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      redact: PRIVATE_FIELD_NAMES.flatMap((name) => [name, `*.${name}`]),
      hooks: {
        // Without a message of its own, an entry would take the error's unsanitised one.
        logMethod(parameters, method) {
          const [entry, message] = parameters as [{ err?: unknown } | undefined, string?];
          const error = entry instanceof Error ? entry : entry?.err;
          if (error instanceof Error && (message ?? error.message) === error.message) {
            return method.call(this, entry, getSafeMessage(error));
          }
          return method.apply(this, parameters);
        },
      },
    },
    destination,
  );
}
