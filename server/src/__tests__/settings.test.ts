import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { expect, it } from 'vitest';
import { readDatabaseConfig, readHttpConfig, readLogLevel } from '../core/config';
import { CommandError } from '../core/errors';
import { createProductionContext } from '../production-context';

const exampleSettings = {
  ...parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8')),
  PHOTO_DIRECTORY: createTemporaryDirectory(),
};
const s3Settings = {
  PHOTO_DIRECTORY: '',
  S3_ENDPOINT: 'https://localhost',
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

/** Reads what the server reads at start. No adapter is called. */
function readSettings(overrides) {
  const env = { ...exampleSettings, ...overrides };
  return {
    ...createProductionContext(env, null, null),
    ...readDatabaseConfig(env),
    ...readHttpConfig(env),
    logLevel: readLogLevel(env, 'info'),
  };
}

it('reads .env.example as the safe defaults, with no stand-in', () => {
  expect(readSettings({})).toMatchObject({
    corsOrigins: [],
    trustedProxies: [],
    rateLimitPerMinute: 12_000,
    receiptVerifier: null,
    pushSender: null,
  });
});

it('accepts spaces and trailing slashes', () => {
  const settings = readSettings({
    ...s3Settings,
    PUBLIC_URL: ' https://api.test/ ',
    CORS_ORIGINS: 'https://a.test/, https://B.test:444,',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://api.test',
    corsOrigins: ['https://a.test', 'https://b.test:444'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

it.each([
  ['PUBLIC_URL', '', 'is missing: set it to an https:// URL'],
  ['PUBLIC_URL', 'http://api.test', 'is invalid: set it to an https:// URL'],
  ['PUBLIC_URL', 'https:api.test', 'is invalid: set it to an https:// URL'],
  ['FIPE_API_URL', 'http://fipe.test', 'is invalid: set it to an https:// URL'],
  ['FIPE_TABLE_URL', 'http://fipe.test/{YYYY}/{MM}', 'is invalid: set it to an https:// URL'],
  ['FIPE_TABLE_URL', 'https://fipe.test/latest', 'is invalid: include {YYYY} and {MM}'],
  ['SUPPORT_URL', 'http://help.test', 'is invalid: set it to an https:// or mailto: URL'],
  ['CORS_ORIGINS', '*', 'is invalid: set it to an https:// URL'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', "is invalid: set it to your load balancers' IP addresses"],
  ['TRUSTED_PROXIES', 'true', "is invalid: set it to your load balancers' IP addresses"],
  ['RATE_LIMIT_PER_MINUTE', '0', 'is invalid: set it to an integer from 1'],
  ['LOG_LEVEL', 'verbose', 'is invalid: set it to one of debug'],
  ['DATABASE_URL', '', 'is missing: set it to postgres://'],
  ['DATABASE_URL', 'mysql://localhost', 'is invalid: set it to postgres://'],
  ['PHOTO_DIRECTORY', '', 'is missing: set it to a persistent directory'],
  ['PHOTO_DIRECTORY', 'photos', 'is invalid: set either it or the S3_* settings', s3Settings],
  ['S3_ENDPOINT', 'http://localhost', 'is invalid: set it to an https:// URL', s3Settings],
  ['S3_BUCKET', '', 'is missing: set it to the bucket', s3Settings],
])('refuses %s=%s', (name, value, message, otherSettings = {}) => {
  const read = () => readSettings({ ...otherSettings, [name]: value });
  expect(read).toThrow(CommandError);
  expect(read).toThrow(`${name} ${message}`);
});
