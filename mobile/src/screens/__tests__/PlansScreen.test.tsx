import { handleRequest } from '@/__tests__/fake-network';
import '@/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setAppServices } from '@/services/app-services';
import { PlansScreen } from '../PlansScreen';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-linking');
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}), useFocusEffect: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it.each(['https://help.test/?accountId=user-1', 'mailto:help@help.test?body=user-1'])(
  'opens %s when there is no billing vendor',
  async (supportUrl) => {
    setAppServices({ apiUrl: 'https://api.test', billing: null });
    handleRequest.mockReturnValue([200, { acceptsReceipts: false, supportUrl }]);
    render(
      <QueryClientProvider
        client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
      >
        <PlansScreen user={{ id: 'user-1', plan: 'free' }} />
      </QueryClientProvider>,
    );
    fireEvent.press(await screen.findByText('Pedir um plano', {}, { timeout: 60_000 }));
    expect(screen.getByText('Plano anual')).toBeOnTheScreen();
    expect(openURL).toHaveBeenLastCalledWith(supportUrl);
  },
);
