import { once } from 'node:events';
import https from 'node:https';
import net from 'node:net';
import { syncFipeTables } from '@tabelou/server/services/fipe/sync-tables';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { importTestTable } from '../../testing/fipe-tables';
import { getPublicUrl, readDevSettings } from '../dev-settings';
import { createDevEnvironment } from './dev-environment';

it.each([
  ['PORT', '65535'],
  ['PUBLIC_URL', 'http://localhost'],
  ['DATABASE_URL', 'tabelou'],
  ['DEV_SEED', 'all'],
  ['DEV_FIPE_SOURCE', 'missing.tsv'],
  ['DEV_DEALER_SITE_DIRECTORY', 'missing'],
])('names the invalid setting %s in one line', (name, value) => {
  expect(() => readDevSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: set it to .*$`),
  );
});

it.each([
  [{}, 'https://localhost:8443'],
  [{ HOST: '0.0.0.0', PORT: '9000' }, 'https://localhost:9000'],
  [{ HOST: '192.168.0.7' }, 'https://192.168.0.7:8443'],
  [{ HOST: '::1' }, 'https://[::1]:8443'],
])('derives the public address of %j', (env, expectedUrl) => {
  expect(getPublicUrl(readDevSettings(env))).toBe(expectedUrl);
});

describe('the dev server', () => {
  const NO_SEED = { DEV_SEED: 'none' };
  let env, restartServer, close;
  beforeEach(async () => {
    ({ env, restartServer, close } = await createDevEnvironment());
  });
  afterEach(() => close());

  it('keeps real FIPE values out of a sample database', async () => {
    const { context, fipeProvider } = await restartServer({
      ...NO_SEED,
      DEV_FIPE_SOURCE: 'sample',
    });
    const { currentMonth } = await syncFipeTables(context);
    for (const month of ['2020-01', currentMonth]) {
      await expect(importTestTable(context, month, [{}])).rejects.toMatchObject({
        cause: { message: expect.stringContaining('holds sample FIPE values') },
      });
    }
    const liveSettings = {
      DEV_FIPE_SOURCE: 'live',
      FIPE_TABLE_URL: fipeProvider.tableUrlTemplate,
      FIPE_API_URL: fipeProvider.apiUrl,
    };
    await expect(restartServer(liveSettings)).rejects.toThrow('holds sample FIPE values');
  });

  it('takes a real table without sample data, and then refuses sample values', async () => {
    const { context } = await restartServer(NO_SEED);
    expect(await syncFipeTables(context)).toMatchObject({ currentMonth: null });
    await importTestTable(context, '2020-01', [{}]);
    await expect(restartServer()).rejects.toThrow('holds real FIPE values');
    await importTestTable((await restartServer(NO_SEED)).context, '2020-02', [{}]);
  });

  it("serves PUBLIC_URL's host name and admits its app preview", async () => {
    const servername = 'laptop.test';
    const origin = `https://${servername}:${Number(env.PORT) + 1}`;
    const { certificate } = await restartServer({
      ...NO_SEED,
      PUBLIC_URL: `https://${servername}:${env.PORT}`,
    });
    const request = https.get(`https://127.0.0.1:${env.PORT}/vehicles`, {
      ca: certificate.ca,
      servername,
      headers: { origin },
    });
    const [response] = await once(request, 'response');
    expect(response.resume().headers['access-control-allow-origin']).toBe(origin);
  });

  it('names a port in use and an unreachable PostgreSQL in one line', async () => {
    const port = Number(env.PORT) + 2;
    const listener = net.createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
    onTestFinished(() => listener.close());
    await once(listener, 'listening');
    await expect(restartServer(NO_SEED)).rejects.toThrow(
      new RegExp(`^Cannot listen on port ${port} .* change PORT.$`),
    );
    const DATABASE_URL = `postgres://127.0.0.1:${port}/tabelou`;
    await expect(restartServer({ DATABASE_URL })).rejects.toThrow(
      /^Cannot connect to PostgreSQL .* DATABASE_URL.$/,
    );
  });
});
