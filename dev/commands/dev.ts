import path from 'node:path';
import { chromium } from '@playwright/test';
import { closeOnSignal, runCommand } from '@tabelou/server/core/run-command';
import { findChromium, getChromiumOptions } from '../preview/chromium';
import { startMetro } from '../preview/expo-cli';
import { startPreviewServer } from '../preview/preview-server';
import { formatAddresses } from '../server/addresses';
import { readDevSettings, startDevServer } from '../server/start-dev-server';

const PHONE_VIEWPORT = { width: 390, height: 780 };

runCommand(async () => {
  const settings = readDevSettings(process.env);
  findChromium();
  const server = await startDevServer(settings);
  const metro = await startMetro();
  const preview = await startPreviewServer(settings.port, server.certificate, {
    metroPort: metro.port,
  });
  closeOnSignal(async () => {
    metro.process.kill();
    await Promise.all([preview.close(), server.close()]);
  });
  console.log(`App             ${preview.url}\n${formatAddresses(server)}`);

  const hasDisplay =
    process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
  if (!hasDisplay) return;
  const browser = await chromium.launchPersistentContext(
    path.join(settings.stateDirectory, 'chromium'),
    {
      ...getChromiumOptions(server.certificate.spkiHash),
      headless: false,
      viewport: PHONE_VIEWPORT,
      colorScheme: null,
      locale: process.env.DEV_LOCALE || Intl.DateTimeFormat().resolvedOptions().locale,
      // The signal handler above closes the servers first; Playwright ends the browser on exit.
      handleSIGINT: false,
      handleSIGTERM: false,
    },
  );
  await browser.pages()[0]?.goto(preview.url, { timeout: 0, waitUntil: 'commit' });
});
