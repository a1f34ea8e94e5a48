import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CommandError } from '@tabelou/server/core/errors';
import getPort from 'get-port';
import which from 'which';
import { waitForOutput } from '../testing/process-output';
import type { Certificate } from '../tls/certificates';

/** Debian keeps the server's programs here, one directory per version, and off the PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

interface OwnPostgres {
  url: string;
  start(settings?: Record<string, string>): Promise<void>;
  /** An immediate shutdown: there is no checkpoint, so the next start runs crash recovery. */
  stop(): Promise<void>;
  close(): Promise<void>;
}

/** Returns the path of a program from the same installation as `initdb`. */
export function findPostgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = versions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin'));
  const searchPath = [process.env.PATH, ...directories].join(path.delimiter);
  const initdb = which.sync('initdb', { path: searchPath, nothrow: true });
  if (!initdb)
    throw new CommandError("initdb is not on PATH. Install PostgreSQL's server package.");
  return path.join(path.dirname(realpathSync(initdb)), name);
}

/** Starts a disposable PostgreSQL on a free loopback port, with TLS on. */
export async function startOwnPostgres({ cert, key }: Certificate): Promise<OwnPostgres> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'tabelou-postgres-'));
  const user = process.getuid?.() === 0 ? NOBODY : null;
  const options = { ...user, cwd: directory, env: { LC_ALL: 'C' } };
  if (user) chownSync(directory, user.uid, user.gid);
  execFileSync(
    findPostgresProgram('initdb'),
    ['--username=tabelou', '--auth=trust', '--encoding=UTF8', '--no-sync', directory],
    options,
  );
  for (const [name, pem] of Object.entries({ 'server.crt': cert, 'server.key': key })) {
    writeFileSync(path.join(directory, name), pem, { mode: 0o600 });
    if (user) chownSync(path.join(directory, name), user.uid, user.gid);
  }
  const port = await getPort({ host: '127.0.0.1' });
  let server: ChildProcess;

  async function start(settings: Record<string, string> = {}): Promise<void> {
    const defaults = {
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      ssl: 'on',
    };
    const flags = Object.entries({ ...defaults, ...settings }).map(
      ([name, value]) => `--${name}=${value}`,
    );
    server = spawn(findPostgresProgram('postgres'), ['-D', directory, ...flags], options);
    await waitForOutput(server, 'ready to accept connections');
  }

  async function stop(): Promise<void> {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  await start();
  return {
    url: `postgres://tabelou@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async close() {
      await stop();
      rmSync(directory, { recursive: true });
    },
  };
}
