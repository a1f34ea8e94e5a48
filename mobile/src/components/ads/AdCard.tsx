import type { AdSummary } from '@tabelou/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { formatMoney } from '@/i18n/format';
import { formatReferenceValue, formatVehicleFacts, formatVehicleName } from '@/lib/vehicle-text';
import { openAd } from '@/services/navigation';
import { FavoriteButton } from './FavoriteButton';
import { VehiclePhoto } from './VehiclePhoto';

export const AdCard = memo(function AdCard({
  ad,
  isSold,
}: {
  ad: AdSummary;
  isSold?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const color = isSold ? 'muted' : 'foreground';
  return (
    <Card role="article" className="p-0">
      <Pressable role="link" onPress={() => openAd(ad.id)} className="active:opacity-80">
        <VehiclePhoto
          url={ad.thumbnailUrl}
          className={`aspect-[16/9] ${isSold ? 'opacity-30' : ''}`}
        />
        <View className="gap-0.5 px-4 py-3">
          <AppText variant="heading" color={color} numberOfLines={1}>
            {formatVehicleName(ad)}
          </AppText>
          {ad.version ? (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {ad.version}
            </AppText>
          ) : null}
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {formatVehicleFacts(ad)}
          </AppText>
          <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View>
              <AppText variant="figure" color={color}>
                {formatMoney(ad.askingPrice)}
              </AppText>
              {ad.priceComparison && !isSold && (
                <AppText variant="caption" color="muted">
                  {formatReferenceValue(ad.priceComparison)}
                </AppText>
              )}
            </View>
            {isSold ? (
              <Badge tone="near" label={t('statuses.sold')} />
            ) : (
              <FipeBadge comparison={ad.priceComparison} />
            )}
          </View>
        </View>
      </Pressable>
      <View className="absolute right-2 top-2">
        <FavoriteButton vehicleId={ad.id} variant="floating" />
      </View>
    </Card>
  );
});
