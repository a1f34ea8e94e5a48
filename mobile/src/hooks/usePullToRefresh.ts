import { useState } from 'react';

/** Shows the refresh indicator for the user's own pull only, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
