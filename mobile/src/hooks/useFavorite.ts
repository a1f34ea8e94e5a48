import type { FavoriteIds } from '@tabelou/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { fetchFavoriteIds, setFavorite } from '@/services/api/favorites.api';
import { playSelectionFeedback } from '@/services/device/haptics';
import { useCurrentUser } from '@/stores/session-store';

const FAVORITES_KEY = ['favorites'];
const FAVORITE_IDS_KEY = [...FAVORITES_KEY, 'ids'];

interface FavoriteChange {
  vehicleId: string;
  isFavorite: boolean;
}

export function useFavoriteMutation(): UseMutationResult<void, Error, FavoriteChange> {
  const queryClient = useQueryClient();

  function applyChange({ vehicleId, isFavorite }: FavoriteChange): void {
    queryClient.setQueryData<FavoriteIds>(FAVORITE_IDS_KEY, (data) => {
      const otherIds = data?.vehicleIds.filter((id) => id !== vehicleId) ?? [];
      return { vehicleIds: isFavorite ? [...otherIds, vehicleId] : otherIds };
    });
  }

  return useMutation({
    mutationKey: FAVORITES_KEY,
    // Quick taps reach the server in their order.
    scope: { id: 'favorites' },
    mutationFn: ({ vehicleId, isFavorite }) => setFavorite(vehicleId, isFavorite),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: FAVORITE_IDS_KEY });
      applyChange(change);
    },
    onError: (_error, change) => applyChange({ ...change, isFavorite: !change.isFavorite }),
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey: FAVORITES_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
    },
  });
}

/** A guest is sent to Sign-in, which then saves the favorite. */
export function useFavorite(vehicleId: string): { isFavorite: boolean; toggleFavorite(): void } {
  const isSignedIn = useCurrentUser() !== null;
  const { mutate } = useFavoriteMutation();
  const { data } = useQuery({
    queryKey: FAVORITE_IDS_KEY,
    queryFn: fetchFavoriteIds,
    enabled: isSignedIn,
    select: ({ vehicleIds }) => vehicleIds.includes(vehicleId),
  });
  const isFavorite = isSignedIn && data === true;
  return {
    isFavorite,
    toggleFavorite() {
      playSelectionFeedback();
      if (isSignedIn) mutate({ vehicleId, isFavorite: !isFavorite });
      else router.push({ pathname: '/sign-in', params: { favoriteId: vehicleId } });
    },
  };
}
