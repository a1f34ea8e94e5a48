import type { Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import type { HttpConfig } from './core/config';
import { CommandError } from './core/errors';
import {
  loadServerCertificate,
  watchServerCertificate,
  type CertificateFiles,
} from './core/server-certificate';
import { JOBS } from './jobs';
import type { Job } from './jobs/job';
import { startJobRunner } from './jobs/runner';
import type { ServiceContext } from './services/context';

const HANDSHAKE_TIMEOUT_MS = 20_000;
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
  context: ServiceContext;
  host: string;
  port: number;
  certificateFiles: CertificateFiles;
  http?: Partial<HttpConfig>;
  jobs?: Job[];
}

export interface RunningServer {
  app: FastifyInstance;
  port: number;
  /** Stops listening, then waits for running requests and jobs. The caller ends the database pool. */
  close(): Promise<void>;
}

async function drainRequests(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at first; the rest would wait out their keep-alive.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves the API over TLS and runs the jobs, on a database that is already migrated. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { context, host, port, certificateFiles, http, jobs = JOBS } = options;
  const certificate = loadServerCertificate(certificateFiles);
  const tlsOptions = { ...certificate.tlsOptions, handshakeTimeout: HANDSHAKE_TIMEOUT_MS };
  const app = await createApp({ context, http, tlsOptions });
  await app.ready();
  // For `localhost` Fastify adds a hidden second listener, which no renewal would reach.
  await app
    .listen({ host: host === 'localhost' ? '127.0.0.1' : host, port })
    .catch((error: NodeJS.ErrnoException) => {
      throw new CommandError(
        `Cannot listen on ${host}:${port} (${error.code}). Free the port, or change HOST or PORT.`,
      );
    });
  const server = app.server as Server;
  const stopWatching = watchServerCertificate(
    server,
    certificateFiles,
    certificate,
    context.logger,
  );
  const jobRunner = await startJobRunner(context, jobs);
  return {
    app,
    port: (server.address() as AddressInfo).port,
    async close() {
      stopWatching();
      await Promise.all([drainRequests(app), jobRunner.stop()]);
    },
  };
}
