import { runCommand } from '@tabelou/server/core/run-command';
import { findChromium } from '../preview/chromium';
import { createTestDatabase } from '../testing/test-database';

runCommand(async () => {
  findChromium();
  await (await createTestDatabase()).drop();
});
