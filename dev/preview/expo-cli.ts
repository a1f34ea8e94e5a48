import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { CommandError } from '@tabelou/server/core/errors';
import getPort from 'get-port';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

type ExpoProject = 'mobile' | 'dev/mobile' | 'dev/browser';

function getProcessOptions(
  project: ExpoProject,
  env: NodeJS.ProcessEnv,
): { cwd: string; env: NodeJS.ProcessEnv } {
  return {
    cwd: path.join(REPOSITORY_DIRECTORY, project),
    env: { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
}

export async function exportApp(
  project: ExpoProject,
  outputDirectory: string,
  args: string[] = [],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--output-dir', outputDirectory, ...args],
    getProcessOptions(project, env),
  );
}

/** Starts the bundler of the browser preview until this process exits, and returns its port. */
export async function startMetro(): Promise<number> {
  const port = await getPort();
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)],
    {
      // Headless, Expo does not download the React Native DevTools, which a browser does not use.
      ...getProcessOptions('dev/browser', { EXPO_UNSTABLE_HEADLESS: '1' }),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.once('exit', () => child.kill());
  await new Promise<void>((resolve, reject) => {
    child.once('exit', (code) =>
      reject(new CommandError(`Metro exited with code ${code}. Run npm ci.`)),
    );
    child.stdout.on('data', (output: Buffer) => output.includes('Waiting on') && resolve());
  });
  child.stdout.pipe(process.stdout);
  return port;
}
