import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
import { READ_TIMEOUT_MS, READER_HEAP_MEGABYTES } from '../limits';
import { ImportError } from '../page-fetcher';
import type { PageContent } from './read-page';
import type { ReadRequest, ReadResponse } from './reader-process';

interface PageReader {
  readPage(request: ReadRequest, timeoutMs?: number): Promise<PageContent>;
  close(): void;
}

/** The entry point is beside this module: as TypeScript in the source, as JavaScript in the build. */
function forkReaderProcess(): ChildProcess {
  const extension = path.extname(import.meta.url);
  const execArgv = [`--max-old-space-size=${READER_HEAP_MEGABYTES}`];
  if (extension === '.ts') {
    execArgv.push('--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href);
  }
  const entryPoint = `./reader-process${extension}`;
  const child = fork(new URL(entryPoint, import.meta.url), {
    execArgv,
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // A failed start must not end the server; the next request starts another process or rejects.
  return child.on('error', () => {});
}

/**
 * Parses pages one at a time in a child process. Parsing is synchronous and its cost depends on a
 * stranger's markup, so in the server's process it could block requests or exhaust the heap.
 */
export function createPageReader(): PageReader {
  const runExclusively = pLimit(1);
  // Started at once, so that it loads while the first page is fetched.
  let child = forkReaderProcess();
  let isClosed = false;

  async function sendRequest(request: ReadRequest, timeoutMs: number): Promise<ReadResponse> {
    if (isClosed) throw new Error('The page reader is closed.');
    if (child.killed || !child.connected) child = forkReaderProcess();
    const activeChild = child;
    const controller = new AbortController();
    const abortOnExit = (): void => controller.abort();
    const timer = setTimeout(() => activeChild.kill('SIGKILL'), timeoutMs);
    activeChild.once('exit', abortOnExit);
    try {
      // A failed write means that the process has ended, which its exit event reports.
      activeChild.send(request, () => {});
      const [response] = await once(activeChild, 'message', { signal: controller.signal });
      return response;
    } catch (error) {
      if (!activeChild.signalCode) throw new Error('The reader process failed.', { cause: error });
      // The timeout sends SIGKILL and V8 aborts at the heap limit; other signals are a shutdown.
      const isOverLimit = !['SIGINT', 'SIGTERM'].includes(activeChild.signalCode);
      const message = `The reader process ended with ${activeChild.signalCode}.`;
      return { refusal: { code: isOverLimit ? 'page_too_large' : 'interrupted', message } };
    } finally {
      clearTimeout(timer);
      activeChild.off('exit', abortOnExit);
    }
  }

  return {
    async readPage(request, timeoutMs = READ_TIMEOUT_MS) {
      const response = await runExclusively(sendRequest, request, timeoutMs);
      if ('refusal' in response)
        throw new ImportError(response.refusal.code, response.refusal.message);
      if ('error' in response) throw response.error;
      return response.content;
    },
    close() {
      isClosed = true;
      child.kill('SIGKILL');
    },
  };
}
