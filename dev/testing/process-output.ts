import type { ChildProcess } from 'node:child_process';

/** Resolves, with a reader of all its output, once `child` prints `text`. Rejects if it ends first. */
export function waitForOutput(child: ChildProcess, text: string): Promise<() => string> {
  let output = '';
  let isFound = false;
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (chunk: string) => {
        output += chunk;
        isFound ||= output.includes(text);
        if (isFound) resolve(() => output);
      });
    }
    child.on('error', reject);
    child.on('close', () =>
      reject(new Error(`${child.spawnfile} ended before "${text}":\n${output}`)),
    );
  });
}
