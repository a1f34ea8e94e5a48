import { createDevPageFetcher } from '@tabelou/dev/dealer-site/page-fetcher';
import { startDealerSite } from '@tabelou/dev/dealer-site/server';
import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { readBody } from '@tabelou/dev/testing/api-client';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { afterAll } from 'vitest';
import { createPhotoStorage } from '../../adapters/photos/photo-storage';
import { runImportJob } from '../../jobs/run-import';
import { importFipeTable } from '../../services/fipe/import-table';

/** The API with `fipeTable` and the local dealer site, which serves `directory` if one is given. */
export async function createImportTestApp(fipeTable, directory?) {
  const photoStorage = createPhotoStorage({ directory: createTemporaryDirectory() });
  const authority = await createCertificateAuthority();
  const certificate = await issueCertificate(authority, { hosts: ['localhost'] });
  const site = await startDealerSite({ port: 0, certificate, directory });
  const testApp = await createTestApp({
    idTokenVerifier: devIdTokenVerifier,
    pageFetcher: createDevPageFetcher({ siteUrl: site.url, ca: authority.cert }),
    photoStorage,
  });
  afterAll(() => Promise.all([testApp.close(), site.close()]));
  await importFipeTable(testApp.context, fipeTable, 'test');

  /** Runs the queued job directly and returns its result. */
  async function importPath(client, path) {
    const { id } = await readBody(client.post('/imports', { url: site.url + path }));
    await runImportJob.run(testApp.context, { id });
    return readBody(client.get(`/imports/${id}`));
  }

  return { ...testApp, siteUrl: site.url, importPath };
}

/** Ticks every row and confirms its first suggestion. */
export function createAllDrafts(client, job) {
  const items = job.items.map(({ id, suggestions }) => ({
    id,
    fipeCode: suggestions[0]?.fipeCode,
  }));
  return readBody(client.post(`/imports/${job.id}/drafts`, { items }));
}
