import { once } from 'node:events';
import { createServer } from 'node:https';
import { createSellingApp } from '@tabelou/dev/testing/selling-app';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createHttpsClient } from '../../../core/https-client';
import { createGoogleTokenVerifier } from '../google-token-verifier';

const authority = await createCertificateAuthority();
const [signingKeys, otherKeys] = await Promise.all([1, 2].map(() => generateKeyPair('RS256')));
const keySet = {
  keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: 'key-1', alg: 'RS256' }],
};

let keysResponse: { status: number; body: string };
let requestCount: number;
const keyServer = createServer(
  await issueCertificate(authority, { hosts: ['127.0.0.1'] }),
  (_request, response) => {
    requestCount += 1;
    response.writeHead(keysResponse.status).end(keysResponse.body);
  },
).listen(0, '127.0.0.1');
await once(keyServer, 'listening');
const testApp = await createSellingApp();

function installVerifier({
  ca = authority.cert,
  clientIds = ['ios-client', 'android-client'],
} = {}) {
  testApp.context.idTokenVerifier = createGoogleTokenVerifier({
    httpsClient: createHttpsClient({ ca }),
    clientIds,
    keysUrl: `https://127.0.0.1:${keyServer.address().port}/certs`,
  });
}

function createClaims(overrides = {}) {
  const exp = Math.floor(Date.now() / 1000) + 3600;
  return {
    iss: 'https://accounts.google.com',
    aud: 'android-client',
    sub: '1001',
    name: 'Ana Lima',
    exp,
    ...overrides,
  };
}

function signToken(overrides = {}, key = signingKeys.privateKey, header = {}) {
  return new SignJWT(createClaims(overrides))
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1', ...header })
    .sign(key);
}

function signIn(idToken: string) {
  return testApp.guest.post('/auth/google', { idToken });
}

beforeEach(() => {
  keysResponse = { status: 200, body: JSON.stringify(keySet) };
  requestCount = 0;
  installVerifier();
});
afterAll(async () => {
  keyServer.close();
  await testApp.close();
});

it('signs a subject in from either issuer spelling and any listed client, with one key request', async () => {
  const { user } = (await signIn(await signToken())).json();
  expect(user).toMatchObject({ displayName: 'Ana Lima', isOnboarded: false });
  const again = await signIn(await signToken({ iss: 'accounts.google.com', aud: 'ios-client' }));
  expect(again.json().user.id).toBe(user.id);
  const other = (await signIn(await signToken({ sub: '1002', name: undefined }))).json().user;
  expect(other.displayName).toBe('');
  expect(other.id).not.toBe(user.id);
  expect(requestCount).toBe(1);
});

it.each([
  ['another signer', () => signToken({}, otherKeys.privateKey)],
  ['an unknown key id', () => signToken({}, otherKeys.privateKey, { kid: 'key-2' })],
  ['another issuer', () => signToken({ iss: 'https://issuer.example' })],
  ['another audience', () => signToken({ aud: 'other-app' })],
  ['a past expiry', () => signToken({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['no expiry', () => signToken({ exp: undefined })],
  ['no subject', () => signToken({ sub: undefined })],
  ['no signature', () => new UnsecuredJWT(createClaims()).encode()],
  ['a symmetric signature', () => signToken({}, Buffer.alloc(32), { alg: 'HS256' })],
  ['the dev format', () => 'dev:ana'],
])('answers 401 to a token with %s', async (_name, createToken) => {
  expect((await signIn(await createToken())).statusCode).toBe(401);
});

it('accepts no token when no client id is set', async () => {
  installVerifier({ clientIds: [] });
  expect((await signIn(await signToken())).statusCode).toBe(401);
});

it.each([
  [500, ''],
  [200, '<html>'],
  [200, '{}'],
])('answers 503 while the key server sends %i %j, and then recovers', async (status, body) => {
  const workingResponse = keysResponse;
  keysResponse = { status, body };
  expect((await signIn(await signToken())).statusCode).toBe(503);
  keysResponse = workingResponse;
  expect((await signIn(await signToken())).statusCode).toBe(200);
});

it('takes no keys from a server with an untrusted certificate', async () => {
  installVerifier({ ca: (await createCertificateAuthority()).cert });
  expect((await signIn(await signToken())).statusCode).toBe(503);
  expect(requestCount).toBe(0);
});
