import type { AdDetail } from '@tabelou/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdContent } from '@/components/ads/AdContent';
import { ContactButton } from '@/components/ads/ContactButton';
import { FavoriteButton } from '@/components/ads/FavoriteButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryState';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { formatMoney } from '@/i18n/format';
import { hasErrorCode } from '@/lib/api-error';
import { isOwnVehicle } from '@/lib/vehicle-checks';
import { formatVehicleName, formatVehicleTitle } from '@/lib/vehicle-text';
import { fetchAd } from '@/services/api/ads.api';
import { getAppServices } from '@/services/app-services';
import { openVehicleEditor } from '@/services/navigation';

function shareAd(ad: AdDetail): Promise<void> {
  return getAppServices().sharing.shareText(
    `${formatVehicleTitle(ad)} · ${formatMoney(ad.askingPrice)}\n${ad.shareUrl}`,
  );
}

export function AdDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ queryKey: ['ad', id], queryFn: () => fetchAd(id), staleTime: 0 });
  const shareMutation = useMutation({ mutationFn: shareAd });
  const ad = query.data;
  // The owner also receives an unpublished vehicle, which is no ad.
  const isGone =
    hasErrorCode(query.error, 'not_found', 'validation_failed') ||
    (ad && !(ad.publishedAt && ['active', 'sold'].includes(ad.status)));

  if (!ad || isGone) {
    return (
      <Screen title={t('ad.title')}>
        <ScrollContent>
          {isGone ? (
            <EmptyState
              icon="car-outline"
              title={t('ad.gone')}
              action={{ label: t('common.goToSearch'), onPress: () => router.dismissTo('/') }}
            />
          ) : (
            <QueryPlaceholder query={query} skeletonClassName="h-60" />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const isOwnAd = isOwnVehicle(ad);
  return (
    <Screen
      title={formatVehicleName(ad)}
      actions={
        <>
          <IconButton
            icon="share-social-outline"
            label={t('ad.share')}
            onPress={() => shareMutation.mutate(ad)}
          />
          <FavoriteButton vehicleId={id} />
        </>
      }
    >
      <ScrollContent>
        <StaleNotice query={query} />
        <AdContent ad={ad} />
      </ScrollContent>
      <ActionBar>
        {isOwnAd ? (
          <Button
            icon="create-outline"
            label={t('ad.edit')}
            onPress={() => openVehicleEditor(id)}
          />
        ) : (
          <ContactButton ad={ad} />
        )}
      </ActionBar>
    </Screen>
  );
}
