import path from 'node:path';
import { closeOnSignal, runCommand } from '@tabelou/server/core/run-command';
import { findChromium, openPhoneWindow } from '../preview/chromium';
import { startMetro } from '../preview/expo-cli';
import { startPreviewServer } from '../preview/preview-server';
import { formatAddresses } from '../server/addresses';
import { readDevSettings, startDevServer } from '../server/start-dev-server';

runCommand(async () => {
  const settings = readDevSettings(process.env);
  findChromium();
  const server = await startDevServer(settings);
  const preview = await startPreviewServer(settings.port, server.certificate, {
    metroPort: await startMetro(),
  });
  closeOnSignal(server.close);
  console.log(`App             ${preview.url}\n${formatAddresses(server)}`);

  const hasDisplay =
    process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
  if (hasDisplay) {
    const profileDirectory = path.resolve(settings.stateDirectory, 'chromium');
    openPhoneWindow(preview.url, server.certificate.spkiHash, profileDirectory);
  }
});
