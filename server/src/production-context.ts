import { accessSync, constants, mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createFipexTableProvider } from './adapters/fipe/fipex-table-provider';
import { createParallelumValueProvider } from './adapters/fipe/parallelum-value-provider';
import { createGoogleTokenVerifier } from './adapters/identity/google-token-verifier';
import { createPageFetcher } from './adapters/pages/https-page-fetcher';
import { createPhotoStorage, type PhotoStorageConfig } from './adapters/photos/photo-storage';
import { baseUrlSchema, createListSchema, httpsUrlSchema, parseSettings } from './core/config';
import type { Database } from './core/database';
import { CommandError } from './core/errors';
import { createHttpsClient } from './core/https-client';
import { readCertificateFile } from './core/server-certificate';
import type { ServiceContext } from './services/context';

const fipeSettingsSchema = z.object({
  FIPE_TABLE_URL: httpsUrlSchema
    .refine((url) => url.includes('{YYYY}') && url.includes('{MM}'), 'include {YYYY} and {MM}')
    .default(
      'https://huggingface.co/datasets/alanwgt/fipex-veiculos-brasil/resolve/main/{YYYY}/{MM}/fipex-prices.csv',
    ),
  FIPE_API_URL: baseUrlSchema.default('https://fipe.api.br/api/v2'),
  FIPE_API_TOKEN: z.string().optional(),
});

const accountSettingsSchema = z.object({
  GOOGLE_CLIENT_IDS: createListSchema(z.string()),
  SUPPORT_URL: z
    .url({ protocol: /^(https|mailto)$/, error: 'set it to an https:// or mailto: URL' })
    .optional(),
});

const s3SettingsSchema = z.object({
  S3_ENDPOINT: baseUrlSchema,
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string('set it to the bucket for photos'),
  S3_ACCESS_KEY_ID: z.string('set it to the id of a key for that bucket'),
  S3_SECRET_ACCESS_KEY: z.string("set it to that key's secret"),
  S3_CA_FILE: z.string().optional(),
  PHOTO_DIRECTORY: z.never('set either it or the S3_* settings').optional(),
});

function readPhotoStorageConfig(env: NodeJS.ProcessEnv): PhotoStorageConfig {
  if (env.S3_ENDPOINT || env.S3_BUCKET) {
    const settings = parseSettings(s3SettingsSchema, env);
    return {
      s3: {
        endpoint: settings.S3_ENDPOINT,
        region: settings.S3_REGION,
        bucket: settings.S3_BUCKET,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        ca: settings.S3_CA_FILE && readCertificateFile('S3_CA_FILE', settings.S3_CA_FILE)[0],
      },
    };
  }
  const PHOTO_DIRECTORY = z.string('set it to a persistent directory, or set the S3_* settings');
  const directory = parseSettings(z.object({ PHOTO_DIRECTORY }), env).PHOTO_DIRECTORY;
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `PHOTO_DIRECTORY: cannot write to ${directory} (${code}). Set it to a writable directory.`,
    );
  }
  return { directory };
}

export function createFipeProviders(
  env: NodeJS.ProcessEnv,
): Pick<ServiceContext, 'fipeTableProvider' | 'fipeValueProvider'> {
  const settings = parseSettings(fipeSettingsSchema, env);
  const httpsClient = createHttpsClient();
  return {
    fipeTableProvider: createFipexTableProvider({
      httpsClient,
      urlTemplate: settings.FIPE_TABLE_URL,
    }),
    fipeValueProvider: createParallelumValueProvider({
      httpsClient,
      baseUrl: settings.FIPE_API_URL,
      token: settings.FIPE_API_TOKEN,
    }),
  };
}

/**
 * Builds the real adapters. The two members whose settings have no default read them on first
 * access, so that an operator command needs only the settings that it uses.
 */
export function createProductionContext(
  env: NodeJS.ProcessEnv,
  database: Database,
  logger: Logger,
): ServiceContext {
  const { GOOGLE_CLIENT_IDS: clientIds, SUPPORT_URL } = parseSettings(accountSettingsSchema, env);
  let publicUrl: string | undefined;
  let photoStorage: ServiceContext['photoStorage'] | undefined;
  return {
    ...createFipeProviders(env),
    database,
    logger,
    getNow: () => new Date(),
    supportUrl: SUPPORT_URL ?? null,
    idTokenVerifier: createGoogleTokenVerifier({ httpsClient: createHttpsClient(), clientIds }),
    pageFetcher: createPageFetcher(),
    receiptVerifier: null,
    pushSender: null,
    get publicUrl() {
      return (publicUrl ??= parseSettings(z.object({ PUBLIC_URL: baseUrlSchema }), env).PUBLIC_URL);
    },
    get photoStorage() {
      return (photoStorage ??= createPhotoStorage(readPhotoStorageConfig(env)));
    },
  };
}
