import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { LocalFipeProvider } from '../fipe-provider/server';
import type { DevCertificate } from '../tls/dev-certificate';
import { waitForOutput } from './process-output';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');

type Settings = Record<string, string>;

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

interface ProductionServer {
  url: string;
  readLog(): string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The child sees `settings` and PostgreSQL's variables, but not the repository's `.env`. */
function getProcessOptions(settings: Settings): { cwd: string; env: NodeJS.ProcessEnv } {
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|HOME$)/.test(name),
  );
  return {
    cwd: import.meta.dirname,
    env: { ...Object.fromEntries(postgresVariables), ...settings },
  };
}

export function buildProductionServer(): void {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
}

/** Settings that keep the listener and both FIPE providers on loopback. */
export function getLoopbackSettings(
  certificate: DevCertificate,
  fipeProvider: LocalFipeProvider,
): Settings {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
    FIPE_TABLE_URL: fipeProvider.tableUrlTemplate,
    FIPE_API_URL: fipeProvider.apiUrl,
    NODE_EXTRA_CA_CERTS: certificate.caFile,
  };
}

/** Runs an entry point, such as `dist/cli.js` or `src/cli.ts`, to its end. */
export function runEntryPoint(
  entryPoint: string,
  args: string[],
  settings: Settings,
): Promise<CommandResult> {
  const loaderArgs = entryPoint.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const nodeArgs = [...loaderArgs, path.join(SERVER_DIRECTORY, entryPoint), ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArgs, getProcessOptions(settings), (error, stdout, stderr) =>
      resolve({ exitCode: error ? Number(error.code ?? -1) : 0, stdout, stderr }),
    );
  });
}

/** Starts what `buildProductionServer` built, in a process of its own. */
export async function startProductionServer(settings: Settings): Promise<ProductionServer> {
  const entryPoint = path.join(SERVER_DIRECTORY, 'dist/main.js');
  const child = spawn(process.execPath, [entryPoint], getProcessOptions(settings));
  const readLog = await waitForOutput(child, 'Server started');
  return {
    url: `https://127.0.0.1:${/"port":(\d+)/.exec(readLog())?.[1]}`,
    readLog,
    async stop(signal = 'SIGTERM') {
      if (child.kill(signal)) await once(child, 'close');
      return child.exitCode;
    },
  };
}
