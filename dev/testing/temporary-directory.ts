import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Call at a test file's top level; the directory is removed after the file's last test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'tabelou-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
