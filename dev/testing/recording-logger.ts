import { createLogger } from '@tabelou/server/core/logger';
import type { Logger } from 'pino';

/** The production logger at its most verbose, writing to memory. */
export function createRecordingLogger(): { logger: Logger; readLog(): string } {
  let log = '';
  return { logger: createLogger('debug', { write: (line) => (log += line) }), readLog: () => log };
}
