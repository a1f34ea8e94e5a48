import pg from 'pg';
import { isConnectionError } from './connection-errors';
import { ApiError, CommandError } from './errors';
import { serializeError } from './logger';

/** Below the 30 seconds that Kubernetes allows between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function describeFailure(error: unknown): unknown {
  if (error instanceof CommandError || error instanceof ApiError) return error.message;
  const cause = (error instanceof Error && error.cause) || error;
  if (cause instanceof pg.DatabaseError) return `PostgreSQL: ${serializeError(cause).message}`;
  if (isConnectionError(cause)) {
    const { message, code } = serializeError(cause);
    return `A connection failed (${message || code}). Run the command again.`;
  }
  return serializeError(error);
}

function exitWithFailure(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}

/** Runs an entry point. An operational failure ends it with one line, a defect with its stack. */
export function runCommand(command: () => Promise<unknown>): void {
  // Node's own report would print every property of the error, query parameters included.
  process.on('uncaughtException', exitWithFailure);
  command().catch(exitWithFailure);
}

/** On SIGINT or SIGTERM, awaits `close` and exits. npm forwards signals, so one can arrive twice. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  let isClosing = false;
  function handleSignal(): void {
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => {
      exitWithFailure(
        new CommandError(
          `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms. Unfinished jobs will run again.`,
        ),
      );
    }, SHUTDOWN_TIMEOUT_MS);
    close().then(() => process.exit(0), exitWithFailure);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
