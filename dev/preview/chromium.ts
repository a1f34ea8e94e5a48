import { CommandError } from '@tabelou/server/core/errors';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launch options for a browser that trusts the dev certificate's key; system trust stays as it is. */
export function getChromiumOptions(spkiHash: string): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [`--ignore-certificate-errors-spki-list=${spkiHash}`],
  };
}

/** Tests and benchmarks resolve no name but `localhost`. */
export function getIsolatedChromiumOptions(
  spkiHash: string,
): ReturnType<typeof getChromiumOptions> {
  const options = getChromiumOptions(spkiHash);
  return {
    ...options,
    args: [
      ...options.args,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      '--no-proxy-server',
    ],
  };
}
