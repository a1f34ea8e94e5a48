import { readFile } from 'node:fs/promises';
import { createFipexTableProvider } from '@tabelou/server/adapters/fipe/fipex-table-provider';
import { createParallelumValueProvider } from '@tabelou/server/adapters/fipe/parallelum-value-provider';
import { CommandError } from '@tabelou/server/core/errors';
import { createHttpsClient } from '@tabelou/server/core/https-client';
import type { ServiceContext } from '@tabelou/server/services/context';
import type { FipeTable } from '@tabelou/server/services/fipe-table-file/fipe-table';
import { parseFipeTable } from '@tabelou/server/services/fipe-table-file/parse-fipe-table';
import type { LocalFipeProvider } from '../fipe-provider/server';
import { buildSampleTables } from '../sample-data/catalogue';
import type { DevSettings } from './dev-settings';

/** Returns the tables that the local provider publishes. */
export async function loadProviderTables({ fipeSource }: DevSettings): Promise<FipeTable[]> {
  if (fipeSource === 'sample') return buildSampleTables(new Date());
  if (fipeSource === null || fipeSource === 'live') return [];
  try {
    return [parseFipeTable(await readFile(fipeSource))];
  } catch (error) {
    throw new CommandError(`DEV_FIPE_SOURCE is invalid: ${(error as Error).message}`);
  }
}

/** The production adapters, aimed at the local provider. */
export function createLocalFipeAdapters(
  { tableUrlTemplate, apiUrl }: LocalFipeProvider,
  ca: string,
): Pick<ServiceContext, 'fipeTableProvider' | 'fipeValueProvider'> {
  const httpsClient = createHttpsClient({ ca });
  return {
    fipeTableProvider: createFipexTableProvider({ httpsClient, urlTemplate: tableUrlTemplate }),
    fipeValueProvider: createParallelumValueProvider({ httpsClient, baseUrl: apiUrl }),
  };
}
