import { handleRequest } from '@/__tests__/fake-network';
import { setAppServices } from '@/services/app-services';
import { useSessionStore } from '@/stores/session-store';
import { sendRequest } from '../client';

const reportError = jest.fn();

beforeEach(() => {
  reportError.mockReset();
  handleRequest.mockReset().mockReturnValue([200, {}]);
  setAppServices({ apiUrl: 'https://api.test', reportError });
  useSessionStore.setState({ token: 'secret-token' });
});

it.each(['http://api.test/me', 'HTTP://api.test/me', '//api.test/me', 'ws://api.test'])(
  'refuses %s before sending',
  async (url) => {
    await expect(sendRequest('GET', url)).rejects.toThrow('not HTTPS');
    expect(handleRequest).not.toHaveBeenCalled();
  },
);

it.each(['http://api.test', ''])('refuses the API address %j before sending', async (apiUrl) => {
  setAppServices({ apiUrl, reportError });
  await expect(sendRequest('GET', '/me')).rejects.toThrow('not HTTPS');
  expect(handleRequest).not.toHaveBeenCalled();
});

it.each([
  ['/me', 'Bearer secret-token'],
  ['https://api.test/me', 'Bearer secret-token'],
  ['https://api.test.other.test/me', undefined],
  ['https://api.test@other.test/me', undefined],
  ['https://api.test:8443/me', undefined],
])('sends %s the authorization %s', async (url, expected) => {
  await sendRequest('GET', url);
  expect(handleRequest.mock.calls[0][0].headers.Authorization).toBe(expected);
});

it('reports a failed connection and makes no second attempt', async () => {
  handleRequest.mockReturnValue(undefined);
  await expect(sendRequest('GET', '/me')).rejects.toMatchObject({ code: 'network_error' });
  expect(handleRequest.mock.calls).toMatchObject([[{ timeout: 10_000 }]]);
  expect(reportError).toHaveBeenCalledTimes(1);
});

it('reports a failed call without its token or body', async () => {
  handleRequest.mockReturnValue([500, { code: 'internal_error', message: 'ABC1D23' }]);
  const data = { plate: 'ABC1D23', purchaseCost: 71_234 };
  await expect(sendRequest('PATCH', '/vehicles/1', { data })).rejects.toThrow(
    'PATCH /vehicles/1 failed with internal_error (500)',
  );
  expect({ ...reportError.mock.calls[0][0] }).toEqual({ code: 'internal_error', fields: {} });
});
