import { readFileSync } from 'node:fs';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { getRealDataPath } from '@tabelou/dev/testing/real-data';
import { expect, it, vi } from 'vitest';
import { parseFipeTable } from '../../services/fipe-table-file/parse-fipe-table';
import { createAllDrafts, createImportTestApp } from './import-test-app';

const manifest = JSON.parse(readFileSync(getRealDataPath('dealer-pages/manifest.json'), 'utf8'));
const fipeTable = parseFipeTable(readFileSync(getRealDataPath('fipe/fipex-2026-10.tsv')));
const testApp = await createImportTestApp(fipeTable, getRealDataPath('dealer-pages'));

const requestedOrigins = new Set();
const { createSession } = testApp.context.pageFetcher;
vi.spyOn(testApp.context.pageFetcher, 'createSession').mockImplementation((signal) => {
  const session = createSession(signal);
  return {
    fetchPage(url, maxBytes) {
      requestedOrigins.add(new URL(url).origin);
      return session.fetchPage(url, maxBytes);
    },
  };
});

it.each(manifest.pages)('imports $file once', async (page) => {
  const { file, expected_vehicle_count: expectedCount, first_vehicle: firstVehicle } = page;
  const dealer = await signInUser(testApp, { plan: 'monthly' });
  const job = await testApp.importPath(dealer, `/${file}`);
  expect([...requestedOrigins]).toEqual([testApp.siteUrl]);
  expect(job).toMatchObject({ foundCount: expectedCount, items: { length: expectedCount } });
  if (!firstVehicle) {
    expect(job.error).toBe(file.includes('403') ? 'site_unreachable' : 'no_vehicles_found');
    return;
  }

  const { title, km, price_brl: askingPrice, model_year: modelYear } = firstVehicle;
  expect(job.items[0]).toMatchObject({ title, km, askingPrice, modelYear });
  expect((await createAllDrafts(dealer, job)).createdCount).toBe(expectedCount);
  const secondJob = await testApp.importPath(dealer, `/${file}`);
  expect((await createAllDrafts(dealer, secondJob)).createdCount).toBe(0);
});
