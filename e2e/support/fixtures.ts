import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { getIsolatedChromiumOptions } from '@tabelou/dev/preview/chromium';
import { buildSampleTables } from '@tabelou/dev/sample-data/catalogue';
import { startDevStack } from '@tabelou/dev/testing/dev-stack';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { TEST_VERSION } from './accounts';

/** Records what must never happen in a browser: a cleartext request or an uncaught error. */
function recordViolations(context, violations) {
  const checkUrl = (url) => /^(http|ws):/.test(url) && violations.push(`Cleartext request: ${url}`);
  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
  context.on('weberror', (error) => violations.push(error.error().stack));
  // Chromium blocks or upgrades mixed content before it becomes a request.
  context.on(
    'console',
    (message) => message.text().includes('Mixed Content') && violations.push(message.text()),
  );
}

export const test = base.extend({
  /**
   * `sample` is the dev marketplace, and `modified-sample` a copy that no other file shares.
   * `catalogue` has FIPE values and no ads, and `empty` has neither.
   */
  dataSet: ['catalogue', { scope: 'worker', option: true }],

  stateDirectory: [
    async ({ dataSet }, use) => {
      const directory = await mkdtemp(path.join(os.tmpdir(), `tabelou-${dataSet}-`));
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  stack: [
    async ({ dataSet, stateDirectory }, use) => {
      const settings = dataSet.endsWith('sample')
        ? { seed: 'sample', fipeSource: 'sample' }
        : { seed: 'none', fipeSource: null };
      const stack = await startDevStack(process.env.PREVIEW_DIRECTORY, {
        ...settings,
        stateDirectory,
      });
      if (dataSet === 'catalogue') {
        const { referenceMonth, rows } = buildSampleTables(new Date()).at(-1);
        await importTestTable(stack.context, referenceMonth, [...rows, TEST_VERSION]);
      }
      await use(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  launchOptions: [
    ({ stack }, use) => use(getIsolatedChromiumOptions(stack.certificate.spkiHash)),
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  async context({ context, stack, dataSet }, use) {
    if (dataSet === 'catalogue') await stack.context.database.$client.query('delete from users');
    const violations = [];
    recordViolations(context, violations);
    await use(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
