import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VehiclePhoto } from '@/components/ads/VehiclePhoto';
import { AppText } from '@/components/ui/AppText';
import { formatMoney } from '@/i18n/format';
import { formatVehicleFacts, formatVehicleName, type VehicleText } from '@/lib/vehicle-text';

interface VehicleSummaryProps {
  vehicle: VehicleText & { thumbnailUrl?: string | null };
  price: number | null | undefined;
  trailing?: ReactNode;
}

/** A vehicle's thumbnail, name, facts and price, for dense lists. */
export function VehicleSummary({ vehicle, price, trailing }: VehicleSummaryProps): ReactNode {
  const { t } = useTranslation();
  const name = formatVehicleName(vehicle);
  const details = [vehicle.version !== name && vehicle.version, formatVehicleFacts(vehicle)].filter(
    Boolean,
  );
  return (
    <View className="flex-row gap-3">
      <VehiclePhoto url={vehicle.thumbnailUrl} className="h-20 w-20 rounded-xl" />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </AppText>
        ))}
        <AppText variant="strong" color={price ? 'foreground' : 'muted'}>
          {price ? formatMoney(price) : t('inventory.noPrice')}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
