import type { Alert } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { VehicleSummary } from '@/components/inventory/VehicleSummary';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { openAd, openVehicleEditor } from '@/services/navigation';

interface AlertCardProps {
  alert: Alert;
  isDismissing: boolean;
  onDismiss(): void;
}

export function AlertCard({
  alert: { kind, ad, daysInStock },
  isDismissing,
  onDismiss,
}: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const isIdle = kind === 'idle';
  return (
    <Card role="article" className="gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" color="brand">
          {t(`alerts.kinds.${kind}`)}
        </AppText>
        {isIdle ? (
          <Badge
            tone="near"
            icon="hourglass"
            label={t('inventory.days', { count: daysInStock ?? 0 })}
          />
        ) : (
          <FipeBadge comparison={ad.priceComparison} />
        )}
      </View>
      <VehicleSummary vehicle={ad} price={ad.askingPrice} />
      {!isIdle && ad.priceComparison?.isPriceOutlier && (
        <Notice tone="danger" message={t('fipe.outlier')} />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="text"
          className="flex-1"
          label={t('alerts.dismiss')}
          isLoading={isDismissing}
          onPress={onDismiss}
        />
        <Button
          className="flex-1"
          label={t('alerts.open')}
          onPress={() => (isIdle ? openVehicleEditor : openAd)(ad.id)}
        />
      </View>
    </Card>
  );
}
