import * as Sentry from '@sentry/react-native';
import { reportError, startCrashReporting } from '../crash-reporting';

const mockEnvelopes = [];

// The real SDK builds the events; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({
        ...options,
        transport,
        enableNative: false,
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
    ),
  };
});

it.each([undefined, '', 'http://key@localhost/1'])('stays off with the DSN %j', (dsn) => {
  startCrashReporting(dsn);
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends reported and unhandled errors with no token, plate, cost or phone', async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  startCrashReporting('https://key@127.0.0.1:1/1');
  Sentry.setUser({ username: 'secret-name' });
  Sentry.setExtra('body', { plate: 'ABC1D23' });
  Sentry.addBreadcrumb({ category: 'console', message: 'ABC1D23' });
  Sentry.addBreadcrumb({
    type: 'http',
    data: { url: 'https://localhost/photos/a?access=secret-key', body: 'ABC1D23' },
  });
  reportError(
    new Error(
      'Save failed (500): Bearer secret-token {"purchaseCost":950,"plate":"secret"} ABC1D23 abc-1234',
    ),
  );
  ErrorUtils.getGlobalHandler()(
    new Error('Cannot open tel:+5511987654321 or (11) 98765-4321 for R$ 71.234,50'),
    false,
  );
  await Sentry.flush();

  const events = mockEnvelopes.flatMap(([, items]) =>
    items.filter(([{ type }]) => type === 'event').map(([, event]) => event),
  );
  expect(events.map(({ exception }) => exception.values[0].value)).toEqual([
    'Save failed (500): [redacted] {"[redacted],"[redacted]} [redacted] [redacted]',
    'Cannot open tel:[redacted] or [redacted] for [redacted]',
  ]);
  expect(JSON.stringify(events)).not.toMatch(/secret|ABC1D23/);
  expect(events[0].breadcrumbs).toMatchObject([{ data: { url: 'https://localhost/photos/a' } }]);
});
