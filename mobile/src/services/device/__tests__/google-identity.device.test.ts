import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { googleIdentity } from '../google-identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'br.test' }, android: { package: 'br.test' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

function answerAuthorization(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...query })}`,
  }));
}

beforeEach(() => {
  const body = { access_token: 'access', id_token: 'id-token' };
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
  }));
});

it('exchanges the code with the verifier of the PKCE challenge', async () => {
  answerAuthorization({ code: 'auth-code' });
  expect(await googleIdentity.requestIdToken()).toBe('id-token');

  const [tokenUrl, { body }] = globalThis.fetch.mock.lastCall;
  const tokenRequest = Object.fromEntries(new URLSearchParams(body));
  const client = { client_id: `${Platform.OS}-client`, redirect_uri: 'br.test:/oauthredirect' };
  expect(tokenUrl).toBe('https://oauth2.googleapis.com/token');
  expect(tokenRequest).toMatchObject({ ...client, code: 'auth-code' });
  expect(
    Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams),
  ).toMatchObject({
    ...client,
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(tokenRequest.code_verifier).digest('base64url'),
  });
});

it('resolves to null when the user cancels or declines', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await googleIdentity.requestIdToken()).toBeNull();
  answerAuthorization({ error: 'access_denied' });
  expect(await googleIdentity.requestIdToken()).toBeNull();
});

it("refuses a redirect with another request's state", async () => {
  answerAuthorization({ code: 'auth-code', state: 'other' });
  await expect(googleIdentity.requestIdToken()).rejects.toThrow('state_mismatch');
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

it('keeps the redirect away from the router', () => {
  expect(redirectSystemPath({ path: 'br.test:/oauthredirect?code=1' })).toBeNull();
  expect(redirectSystemPath({ path: 'tabelou://ad/1' })).toBe('tabelou://ad/1');
});
