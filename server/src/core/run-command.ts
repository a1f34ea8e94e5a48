import { CommandError } from './errors';

/** Runs an entry point. A `CommandError` ends it with one line, any other error with its stack. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  });
}
