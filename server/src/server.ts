import type { Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import type { HttpConfig } from './core/config';
import { createConnectionDrainer } from './core/connection-draining';
import { CommandError } from './core/errors';
import {
  loadServerCertificate,
  watchServerCertificate,
  type CertificateFiles,
  type ServerCertificate,
} from './core/server-certificate';
import { JOBS } from './jobs';
import type { Job } from './jobs/job';
import { startJobRunner } from './jobs/runner';
import type { ServiceContext } from './services/context';

const HANDSHAKE_TIMEOUT_MS = 20_000;

interface ServerOptions {
  context: ServiceContext;
  host: string;
  port: number;
  certificateFiles: CertificateFiles;
  http?: Partial<HttpConfig>;
  jobs?: Job[];
}

interface RunningServer {
  app: FastifyInstance;
  port: number;
  /** Stops listening, then waits for running requests and jobs. The caller ends the database pool. */
  close(): Promise<void>;
}

async function startListening(app: FastifyInstance, host: string, port: number): Promise<void> {
  await app.ready();
  try {
    // For `localhost` Fastify adds a hidden second listener, which no renewal would reach.
    await app.listen({ host: host === 'localhost' ? '127.0.0.1' : host, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `Cannot listen on ${host}:${port} (${code}). Free the port, or change HOST or PORT.`,
    );
  }
}

/** Serves the API over TLS and runs the jobs, on a database that is already migrated. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { context, host, port, certificateFiles, http, jobs = JOBS } = options;
  // Behind a load balancer the certificate names the inner hop, not the public host.
  const publicHost = http?.trustedProxies?.length ? null : new URL(context.publicUrl).hostname;
  const loadCertificate = (): ServerCertificate =>
    loadServerCertificate(certificateFiles, publicHost);
  const certificate = loadCertificate();
  const tlsOptions = { ...certificate.tlsOptions, handshakeTimeout: HANDSHAKE_TIMEOUT_MS };
  const app = await createApp({ context, http, tlsOptions });
  const server = app.server as Server;
  const drainConnections = createConnectionDrainer(server);
  await startListening(app, host, port);
  const stopWatching = watchServerCertificate(server, loadCertificate, certificate, context.logger);
  const jobRunner = await startJobRunner(context, jobs);
  return {
    app,
    port: (server.address() as AddressInfo).port,
    async close() {
      stopWatching();
      await Promise.all([drainConnections(app.close()), jobRunner.stop()]);
    },
  };
}
