import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so its queries refresh when the user returns to it. */
export function useRefetchOnFocus(queryName: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [queryName], type: 'active' },
        { cancelRefetch: false },
      );
    }, [queryClient, queryName]),
  );
}
