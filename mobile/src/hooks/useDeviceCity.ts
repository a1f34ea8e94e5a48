import type { City } from '@tabelou/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { fetchNearestCity } from '@/services/api/cities.api';
import { isLocationDenied, requestLocation } from '@/services/device/location';

const PERMISSION_KEY = ['location-denied'];

export function useIsLocationDenied(): boolean {
  return (
    useQuery({ queryKey: PERMISSION_KEY, queryFn: isLocationDenied, staleTime: 0 }).data === true
  );
}

/** Asks for the device's location and passes the nearest city to `onFound`. */
export function useDeviceCity(
  onFound: (city: City) => void,
): UseMutationResult<'found' | 'denied', Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const location = await requestLocation();
      queryClient.setQueryData(PERMISSION_KEY, location === 'denied');
      if (location === 'denied') return 'denied';
      onFound(await fetchNearestCity(location));
      return 'found';
    },
  });
}
