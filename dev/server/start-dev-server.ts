import path from 'node:path';
import { urlToHttpOptions } from 'node:url';
import { createPhotoStorage } from '@tabelou/server/adapters/photos/photo-storage';
import { readDatabaseConfig, readHttpConfig, readLogLevel } from '@tabelou/server/core/config';
import { connectDatabase } from '@tabelou/server/core/database';
import { CommandError } from '@tabelou/server/core/errors';
import { createLogger } from '@tabelou/server/core/logger';
import { migrateDatabase } from '@tabelou/server/core/migrations';
import { createFipeProviders } from '@tabelou/server/production-context';
import { startServer } from '@tabelou/server/server';
import type { ServiceContext } from '@tabelou/server/services/context';
import { createDatabaseIfMissing } from '../database/administration';
import { createDevPageFetcher } from '../dealer-site/page-fetcher';
import { startDealerSite } from '../dealer-site/server';
import { startFipeProvider, type LocalFipeProvider } from '../fipe-provider/server';
import { seedSampleData } from '../sample-data/seed';
import { devIdTokenVerifier } from '../stand-ins/id-token-verifier';
import { createFakePushSender } from '../stand-ins/push-sender';
import { devReceiptVerifier } from '../stand-ins/receipt-verifier';
import { ensureDevCertificate, type DevCertificate } from '../tls/dev-certificate';
import { getPublicUrl, PORT_OFFSETS, type DevSettings } from './dev-settings';
import { createLocalFipeAdapters, loadProviderTables } from './fipe-source';
import { assertNoSampleValues, reserveForSampleValues } from './sample-guard';

export { readDevSettings } from './dev-settings';

export interface DevServer {
  context: ServiceContext;
  certificate: DevCertificate;
  apiUrl: string;
  dealerSiteUrl: string;
  fipeProvider: LocalFipeProvider;
  close(): Promise<void>;
}

interface Closable {
  close(): Promise<void>;
}

async function startServices(
  settings: DevSettings,
  env: NodeJS.ProcessEnv,
  resources: Closable[],
): Promise<Omit<DevServer, 'close'>> {
  const { host, port, databaseUrl, stateDirectory, fipeSource } = settings;
  const http = readHttpConfig(env);
  const logger = createLogger(readLogLevel(env, 'warn'));
  const tables = await loadProviderTables(settings);

  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(
    readDatabaseConfig({ ...env, DATABASE_URL: databaseUrl }),
    logger,
  );
  resources.push({ close: () => database.$client.end() });
  await migrateDatabase(database);

  const apiUrl = getPublicUrl(settings);
  const publicUrl = new URL(apiUrl);
  const certificate = await ensureDevCertificate(stateDirectory, [
    String(urlToHttpOptions(publicUrl).hostname),
  ]);
  const fipeProvider = await startFipeProvider({
    port: port + PORT_OFFSETS.fipeProvider,
    certificate,
    tables,
  });
  resources.push(fipeProvider);
  const dealerSite = await startDealerSite({
    port: port + PORT_OFFSETS.dealerSite,
    certificate,
    directory: settings.dealerSiteDirectory,
  });
  resources.push(dealerSite);

  const context: ServiceContext = {
    database,
    logger,
    publicUrl: apiUrl,
    supportUrl: env.SUPPORT_URL || null,
    getNow: () => new Date(),
    ...(fipeSource === 'live'
      ? createFipeProviders(env)
      : createLocalFipeAdapters(fipeProvider, certificate.ca)),
    idTokenVerifier: devIdTokenVerifier,
    photoStorage: createPhotoStorage({ directory: path.resolve(stateDirectory, 'photos') }),
    pageFetcher: createDevPageFetcher({ siteUrl: dealerSite.url, ca: certificate.ca }),
    receiptVerifier: devReceiptVerifier,
    pushSender: createFakePushSender(),
  };
  fipeProvider.context = context;

  if (fipeSource === 'sample') await reserveForSampleValues(database);
  else if (fipeSource !== null) await assertNoSampleValues(database);
  if (settings.seed === 'sample') {
    const databaseName = new URL(databaseUrl).pathname.slice(1);
    await seedSampleData(context, { databaseName, dealerSiteUrl: dealerSite.url });
  }

  for (const hostname of ['localhost', '127.0.0.1', publicUrl.hostname]) {
    http.corsOrigins.push(`https://${hostname}:${port + PORT_OFFSETS.appPreview}`);
  }
  resources.push(await startServer({ context, host, port, certificateFiles: certificate, http }));
  return { context, certificate, apiUrl, dealerSiteUrl: dealerSite.url, fipeProvider };
}

/**
 * Starts the API with every stand-in. `env` supplies the settings that it shares with production,
 * such as `LOG_LEVEL` and the live FIPE providers' addresses.
 */
export async function startDevServer(settings: DevSettings, env = process.env): Promise<DevServer> {
  const resources: Closable[] = [];
  async function close(): Promise<void> {
    while (resources.length > 0) await resources.pop()?.close();
  }
  try {
    return { ...(await startServices(settings, env, resources)), close };
  } catch (error) {
    await close();
    const { syscall, code, port } = error as NodeJS.ErrnoException & { port?: number };
    if (syscall !== 'listen') throw error;
    throw new CommandError(
      `Cannot listen on port ${port} (${code}). Free ports ${settings.port} to ${settings.port + PORT_OFFSETS.fipeProvider}, or change PORT.`,
    );
  }
}
