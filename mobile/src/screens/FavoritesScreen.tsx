import type { Favorite } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AdCard } from '@/components/ads/AdCard';
import { FavoriteButton } from '@/components/ads/FavoriteButton';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { fetchFavorites } from '@/services/api/favorites.api';
import { useCurrentUser } from '@/stores/session-store';

function FavoriteCard({ favorite }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation();
  if (favorite.ad) return <AdCard ad={favorite.ad} isSold={favorite.status === 'sold'} />;
  return (
    <Card role="article" className="flex-row items-center gap-2 p-4">
      <View className="flex-1 items-start gap-2">
        <AppText variant="heading" color="muted">
          {favorite.title ?? t('favorites.removedAd')}
        </AppText>
        <Badge tone="near" label={t('statuses.removed')} />
      </View>
      <FavoriteButton vehicleId={favorite.vehicleId} variant="floating" />
    </Card>
  );
}

function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const favorites = usePagedQuery(['favorites', 'list'], fetchFavorites);
  useRefetchOnFocus('favorites');
  return (
    <PagedList
      {...favorites}
      getKey={(favorite) => favorite.vehicleId}
      renderItem={(favorite) => <FavoriteCard favorite={favorite} />}
      emptyState={<EmptyState icon="heart-outline" title={t('favorites.empty')} />}
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen isTab title={t('tabs.favorites')}>
      {user ? (
        <FavoriteList />
      ) : (
        <SignInPrompt
          icon="heart-outline"
          title={t('favorites.empty')}
          message={t('favorites.guestHint')}
        />
      )}
    </Screen>
  );
}
