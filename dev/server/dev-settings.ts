import { statSync } from 'node:fs';
import { baseUrlSchema, parseSettings } from '@tabelou/server/core/config';
import { z } from 'zod';
import { getDevDatabaseUrl } from '../database/administration';

export interface DevSettings {
  host: string;
  /** The API's port. `PORT_OFFSETS` gives the others. */
  port: number;
  publicUrl?: string;
  databaseUrl: string;
  stateDirectory: string;
  seed: 'sample' | 'none';
  /** `sample`, `live` or a table file's path. With null, the local provider publishes no table. */
  fipeSource: string | null;
  dealerSiteDirectory?: string | null;
}

export const PORT_OFFSETS = { appPreview: 1, dealerSite: 2, fipeProvider: 3 };
const MAX_PORT = 65_535 - PORT_OFFSETS.fipeProvider;

const settingsSchema = z.object({
  HOST: z.string().default('localhost'),
  PORT: z.coerce
    .number(`set it to an integer from 1 to ${MAX_PORT}`)
    .int()
    .min(1)
    .max(MAX_PORT)
    .default(8443),
  PUBLIC_URL: baseUrlSchema.optional(),
  DEV_STATE_DIRECTORY: z.string().default('.dev'),
  DEV_SEED: z.enum(['sample', 'none'], 'set it to sample or none').default('sample'),
  DEV_FIPE_SOURCE: z
    .string()
    .refine(
      (source) =>
        ['sample', 'live'].includes(source) ||
        statSync(source, { throwIfNoEntry: false })?.isFile(),
      'set it to sample, live or the path of a FIPE table file',
    )
    .optional(),
  DEV_DEALER_SITE_DIRECTORY: z
    .string()
    .refine(
      (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
      'set it to an existing directory',
    )
    .optional(),
});

export function readDevSettings(env: NodeJS.ProcessEnv): DevSettings {
  const settings = parseSettings(settingsSchema, env);
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    databaseUrl: getDevDatabaseUrl(env),
    stateDirectory: settings.DEV_STATE_DIRECTORY,
    seed: settings.DEV_SEED,
    fipeSource: settings.DEV_FIPE_SOURCE ?? (settings.DEV_SEED === 'sample' ? 'sample' : null),
    dealerSiteDirectory: settings.DEV_DEALER_SITE_DIRECTORY,
  };
}

/** Without `PUBLIC_URL`, the address is that of `host`, or of loopback for a wildcard `host`. */
export function getPublicUrl({ publicUrl, host, port }: DevSettings): string {
  const hostname = ['0.0.0.0', '::', '127.0.0.1'].includes(host) ? 'localhost' : host;
  return publicUrl ?? `https://${hostname.includes(':') ? `[${hostname}]` : hostname}:${port}`;
}
