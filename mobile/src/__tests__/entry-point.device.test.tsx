import { handleRequest } from './fake-network';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { queryClient } from '@/services/query-client';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'tabelou' }, executionEnvironment: 'bare' },
}));
// Metro compiles these two: the style sheet and `require.context`.
jest.mock('../global.css', () => ({}));
jest.mock('../route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

const WAIT_OPTIONS = { timeout: 60_000 };
const AD = {
  id: 'ad-1',
  status: 'active',
  brand: 'Fiat',
  model: 'Argo',
  modelYear: 2020,
  km: 45_000,
  askingPrice: 90_000,
  city: 'Curitiba',
  state: 'PR',
  lat: -25.4,
  lng: -49.3,
  photos: [],
  publishedAt: '2026-10-05T12:00:00Z',
  seller: { displayName: 'Ana', contactPhone: '+5541900000001' },
  referenceHistory: [
    { referenceMonth: '2026-09', value: 101_000 },
    { referenceMonth: '2026-10', value: 100_000 },
  ],
  priceComparison: {
    differencePercent: -10,
    differenceAmount: -10_000,
    priceLevel: 'below',
    referenceValue: 100_000,
    referenceMonth: '2026-10',
    referenceFuel: 'flex',
  },
};

afterAll(() => queryClient.clear());

it('renders Search, Ad detail, a sheet and Sign-in from the production entry point', async () => {
  handleRequest.mockImplementation(({ url }) => [
    200,
    url === '/vehicles' ? { items: [AD], nextCursor: null } : AD,
  ]);
  const [[AppRoot]] = registerRootComponent.mock.calls;
  render(<AppRoot />);

  fireEvent.press(await screen.findByText('10% abaixo da FIPE', {}, WAIT_OPTIONS));
  expect(await screen.findByText('Mês de referência', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: 'https://localhost:8443', url: '/vehicles/ad-1' }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Falar com o vendedor' }));
  expect(await screen.findByText('WhatsApp', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Fechar' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Salvar nos favoritos' }));
  expect(await screen.findByText('Continuar com o Google', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
