import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { describeError } from '@/i18n/error-messages';
import { hasErrorCode, isTransientError } from '@/lib/api-error';
import { useSessionStore } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';
import { openPlans } from './navigation';
import { clearToken } from './token-storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `showsOwnError` leaves the message to the caller instead of a toast. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

/** The first elements of the query keys whose data depends on the user's vehicles. */
const VEHICLE_QUERY_NAMES = [
  'inventory',
  'search',
  'ad',
  'favorites',
  'dashboard',
  'report',
  'alerts',
];

function handleExpiredSession(error: Error): void {
  if (!hasErrorCode(error, 'unauthenticated') || !useSessionStore.getState().token) return;
  void clearToken();
  router.navigate('/sign-in');
}

// With `networkMode: 'always'` an offline write fails at once and is never replayed later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 15_000,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      retryDelay: 400,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: handleExpiredSession }),
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation): void {
      handleExpiredSession(error);
      if (hasErrorCode(error, 'plan_required')) openPlans();
      else if (!mutation.meta?.showsOwnError) showToast(describeError(error));
    },
  }),
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export function invalidateVehicleQueries(): void {
  for (const name of VEHICLE_QUERY_NAMES) void queryClient.invalidateQueries({ queryKey: [name] });
}
