import type { BulkResult, InventoryVehicle } from '@tabelou/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/VirtualList';
import { ActionBar } from '@/components/ui/Screen';
import { describeRefusal } from '@/i18n/error-messages';
import { formatMoney } from '@/i18n/format';
import { formatVehicleTitle } from '@/lib/vehicle-text';
import { playSuccessFeedback } from '@/services/device/haptics';
import { openPlans } from '@/services/navigation';
import { openSheet } from '@/stores/sheet-store';
import { showToast } from '@/stores/toast-store';

export function BulkResultList({
  vehicles,
  results,
}: {
  vehicles: InventoryVehicle[];
  results: BulkResult[];
}): ReactNode {
  return (
    <CardList
      data={results}
      keyExtractor={({ vehicleId }) => vehicleId}
      tabIndex={0}
      renderItem={({ item: { vehicleId, error, price } }) => (
        <Card className="items-start gap-1 p-3">
          <AppText variant="strong">
            {formatVehicleTitle(vehicles.find(({ id }) => id === vehicleId) ?? {})}
          </AppText>
          {error && (
            <AppText variant="detail" color="danger">
              {describeRefusal(error)}
            </AppText>
          )}
          {price && (
            <>
              <AppText>{`${price.previousPrice ? formatMoney(price.previousPrice) : t('inventory.noPrice')} → ${formatMoney(price.newPrice)}`}</AppText>
              <FipeBadge comparison={price.priceComparison} />
            </>
          )}
        </Card>
      )}
    />
  );
}

/** Confirms a complete success with a toast, and otherwise lists each vehicle that failed and why. */
export function reportBulkResults(vehicles: InventoryVehicle[], results: BulkResult[]): void {
  const failures = results.filter(({ error }) => error);
  const planFailureCount = failures.filter(({ error }) => error?.code === 'plan_required').length;
  if (failures.length === 0) {
    playSuccessFeedback();
    return showToast(t('inventory.done', { count: results.length }));
  }
  if (planFailureCount === results.length) return openPlans();
  void openSheet<boolean>({
    title: t('inventory.resultTitle', {
      doneCount: results.length - failures.length,
      failedCount: failures.length,
    }),
    isTall: true,
    renderContent: (close) => (
      <>
        <BulkResultList vehicles={vehicles} results={failures} />
        {planFailureCount > 0 && (
          <ActionBar>
            <Button label={t('inventory.seePlans')} onPress={() => close(true)} />
          </ActionBar>
        )}
      </>
    ),
  }).then((shouldOpenPlans) => shouldOpenPlans && openPlans());
}
