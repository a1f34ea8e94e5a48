import { spawn } from 'node:child_process';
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

/** Trusts the dev certificate's key in this browser alone; system trust stays as it is. */
function getTrustArgument(spkiHash: string): string {
  return `--ignore-certificate-errors-spki-list=${spkiHash}`;
}

/** The window closes when this process exits. */
export function openPhoneWindow(url: string, spkiHash: string, profileDirectory: string): void {
  const args = [
    `--app=${url}`,
    `--user-data-dir=${profileDirectory}`,
    getTrustArgument(spkiHash),
    '--window-size=400,820',
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // Hides the bar that warns about the trust argument.
    '--test-type',
  ];
  if (process.env.DEV_LOCALE) args.push(`--accept-lang=${process.env.DEV_LOCALE}`);
  // Chromium's sandbox refuses to run as root.
  if (process.getuid?.() === 0) args.push('--no-sandbox');
  const browser = spawn(findChromium(), args, { stdio: 'ignore' });
  process.once('exit', () => browser.kill());
}

/** Playwright's launch options for tests and benchmarks, which resolve no name but `localhost`. */
export function getIsolatedChromiumOptions(spkiHash: string): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath: findChromium(),
    args: [
      getTrustArgument(spkiHash),
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      '--no-proxy-server',
    ],
  };
}
