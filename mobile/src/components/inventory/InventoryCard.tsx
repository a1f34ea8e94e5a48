import type { InventoryVehicle } from '@tabelou/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconButton } from '@/components/ui/IconButton';
import { formatVehicleTitle } from '@/lib/vehicle-text';
import { openVehicleEditor } from '@/services/navigation';
import { VehicleSummary } from './VehicleSummary';

interface InventoryCardProps {
  vehicle: InventoryVehicle;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(vehicleId: string): void;
  onOpenActions(vehicles: InventoryVehicle[]): void;
}

export const InventoryCard = memo(function InventoryCard({
  vehicle,
  isSelected,
  onToggle,
  onOpenActions,
}: InventoryCardProps): ReactNode {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const isSold = vehicle.status === 'sold';
  return (
    <Card role="article" className="p-0">
      <Pressable
        role={isSelecting ? 'checkbox' : 'link'}
        aria-checked={isSelected}
        onPress={() => (isSelecting ? onToggle : openVehicleEditor)(vehicle.id)}
        onLongPress={() => onToggle(vehicle.id)}
        className="gap-2 p-3 active:opacity-70"
      >
        <VehicleSummary
          vehicle={{ ...vehicle, city: null }}
          price={isSold ? vehicle.salePrice : vehicle.askingPrice}
          trailing={
            <View className="w-[26px]">{isSelecting && <CheckMark isChecked={isSelected} />}</View>
          }
        />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            tone={vehicle.status === 'active' ? 'brand' : 'near'}
            label={t(`statuses.${vehicle.status}`)}
          />
          {!isSold && vehicle.askingPrice ? (
            <FipeBadge comparison={vehicle.priceComparison} />
          ) : null}
          <AppText variant="caption" color="muted" className="grow text-right">
            {t('inventory.shortDays', { count: vehicle.daysInStock })}
          </AppText>
        </View>
        {vehicle.previousPriceLevel && (
          <AppText variant="badge" color={vehicle.previousPriceLevel}>
            {t(`inventory.previousLevels.${vehicle.previousPriceLevel}`)}
          </AppText>
        )}
      </Pressable>
      {!isSelecting && (
        <View className="absolute right-0 top-0">
          <IconButton
            variant="plain"
            icon="ellipsis-vertical"
            label={t('inventory.actions', { title: formatVehicleTitle(vehicle) })}
            onPress={() => onOpenActions([vehicle])}
          />
        </View>
      )}
    </Card>
  );
});
