import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { exportApp } from '@tabelou/dev/preview/expo-cli';

/** Bundles the preview once for all workers, unless PREVIEW_DIRECTORY names an existing export. */
export default async function exportPreview() {
  if (process.env.PREVIEW_DIRECTORY) return;
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tabelou-preview-'));
  await exportApp('dev/browser', directory);
  process.env.PREVIEW_DIRECTORY = directory;
  return () => rm(directory, { recursive: true });
}
