import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getRealDataPath } from '@tabelou/dev/testing/real-data';
import { expect, it } from 'vitest';
import { referenceMonthParser } from '../../../services/fipe-table-file/cell-parsers';
import { shiftMonth } from '../../../services/fipe/months';
import { FipeProviderError } from '../../../services/fipe/providers';
import { ZERO_KM_YEAR } from '../../../services/fipe/value-key';
import { createParallelumValueProvider } from '../parallelum-value-provider';
import { startResponseServer } from './response-server';

const { httpsClient, origin, setResponse } = await startResponseServer();
const provider = createParallelumValueProvider({ httpsClient, baseUrl: origin });
const DIRECTORY = getRealDataPath('fipe/api-responses');
const KEY = { fipeCode: '001494-0', modelYear: 2018 };

async function expectPrice(fipeCode, modelYear, fuel, valueCentavos) {
  const expected = { fuel, valueCentavos, referenceMonth: '2026-11' };
  expect(await provider.fetchValue({ fipeCode, modelYear }, fuel)).toEqual(expected);
  await expect(provider.fetchValue({ fipeCode, modelYear: 1999 }, fuel)).rejects.toThrow('another');
}

async function expectFailure(details = {}) {
  for (const sendRequest of [
    () => provider.fetchFuels(KEY),
    () => provider.fetchValue(KEY, 'flex'),
  ]) {
    const error = await sendRequest().catch((reason) => reason);
    expect(error).toBeInstanceOf(FipeProviderError);
    expect(error.details).toEqual(details);
  }
}

const CHECKS = {
  // The adapter never requests brands or models, and must not take either list for years.
  '200-cars-brand-21-models': () => expectFailure(),
  '200-cars-brands': () => expectFailure(),
  '200-cars-model-7965-years': async () => {
    expect(await provider.fetchFuels(KEY)).toEqual(['flex']);
    expect(await provider.fetchFuels({ ...KEY, modelYear: ZERO_KM_YEAR })).toEqual(['flex']);
    expect(await provider.fetchFuels({ ...KEY, modelYear: 2000 })).toEqual([]);
  },
  '200-trucks-515105-8-years': async () => {
    expect(await provider.fetchFuels({ fipeCode: '515105-8', modelYear: 2010 })).toEqual([
      'diesel',
    ]);
  },
  '200-price-001494-0-2018-5': () => expectPrice('001494-0', 2018, 'flex', 4_813_600),
  '200-price-004278-1-2005-1': () => expectPrice('004278-1', 2005, 'gasoline', 1_533_700),
  '200-price-005556-5-2026-5': () => expectPrice('005556-5', 2026, 'flex', 12_816_600),
  '200-price-005556-5-32000-5': () => expectPrice('005556-5', ZERO_KM_YEAR, 'flex', 13_765_500),
  '200-references': (body) => {
    const months = JSON.parse(body).map((item) => referenceMonthParser.parse(item.month));
    expect(months).toEqual(Array.from({ length: 16 }, (_, index) => shiftMonth('2026-11', -index)));
  },
  '400-invalid-brand': () => expectFailure({ isTransient: false }),
  '401-invalid-token': () => expectFailure({ isTransient: false }),
  '402-subscription-required': () => expectFailure({ isTransient: false }),
  '404-not-found': async () => {
    expect(await provider.fetchFuels(KEY)).toEqual([]);
    expect(await provider.fetchValue(KEY, 'flex')).toBeNull();
  },
  '429-rate-limit': () => expectFailure({ isTransient: false, retryAfter: 600 }),
  '429-rate-limit-2024': () => expectFailure({ isTransient: false, retryAfter: 600 }),
};

it.each(readdirSync(DIRECTORY))('reads %s', async (fileName) => {
  const body = readFileSync(path.join(DIRECTORY, fileName), 'utf8');
  setResponse(Number(fileName.slice(0, 3)), body);
  await CHECKS[path.basename(fileName, '.json')](body);
});
