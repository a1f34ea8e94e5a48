import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../testing/temporary-directory';
import { exportApp } from '../expo-cli';

it('exports the Android and iOS bundles with nothing from dev/', async () => {
  const directory = createTemporaryDirectory();
  // The Hermes compiler has no build for Arm Linux.
  await exportApp('mobile', directory, ['--source-maps', '--no-bytecode', '--no-minify'], {
    EXPO_PUBLIC_API_URL: 'https://api.tabelou.example',
  });

  const bundleFiles = (await readdir(directory, { recursive: true }))
    .filter((file) => file.endsWith('.js'))
    .sort();
  expect(bundleFiles).toEqual([expect.stringContaining('android'), expect.stringContaining('ios')]);
  for (const file of bundleFiles) {
    const { sources } = JSON.parse(await readFile(path.join(directory, `${file}.map`), 'utf8'));
    expect(sources).toContain('/mobile/src/screens/SearchScreen.tsx');
    expect(
      sources.filter((source) => /^\/(dev|server)\/|@tabelou\/(dev|server)|__tests__/.test(source)),
    ).toEqual([]);
    const bundle = await readFile(path.join(directory, file), 'utf8');
    expect(bundle.match(/dev:dealer|fake-receipt|FakeBilling|fake-push/g)).toBeNull();
    expect(bundle.includes('--color-below-tint')).toBe(true);
  }
});
