import { z } from 'zod';
import {
  loadEnvironment,
  parseSettings,
  portSchema,
  readDatabaseConfig,
  readHttpConfig,
  readLogLevel,
} from './core/config';
import { connectDatabase } from './core/database';
import { createLogger } from './core/logger';
import { migrateDatabase } from './core/migrations';
import { closeOnSignal, runCommand } from './core/run-command';
import { createProductionContext } from './production-context';
import { startServer } from './server';

const listenerSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8443),
  TLS_CERT_FILE: z.string("set it to the PEM file of the server's certificate chain"),
  TLS_KEY_FILE: z.string("set it to the PEM file of the certificate's private key"),
});

runCommand(async () => {
  const env = loadEnvironment();
  const { HOST, PORT, TLS_CERT_FILE, TLS_KEY_FILE } = parseSettings(listenerSettingsSchema, env);
  const http = readHttpConfig(env);
  const logger = createLogger(readLogLevel(env, 'info'));
  const database = await connectDatabase(readDatabaseConfig(env), logger);
  // The copy reads the lazy members, so that a bad setting stops the start and not a request.
  const context = { ...createProductionContext(env, database, logger) };
  await migrateDatabase(database);
  const certificateFiles = { certFile: TLS_CERT_FILE, keyFile: TLS_KEY_FILE };
  const server = await startServer({ context, host: HOST, port: PORT, certificateFiles, http });
  closeOnSignal(async () => {
    logger.info('Shutting down');
    await server.close();
    await database.$client.end();
  });
  if (!env.GOOGLE_CLIENT_IDS)
    logger.warn('GOOGLE_CLIENT_IDS is empty, so every sign-in is refused');
  logger.info({ publicUrl: context.publicUrl, port: server.port }, 'Server started');
});
