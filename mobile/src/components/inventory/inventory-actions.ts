import type { InventoryVehicle, VehicleStatus } from '@tabelou/contract';
import { router } from 'expo-router';
import { t } from 'i18next';
import { ensureContactPhone } from '@/components/account/ContactPhoneSheet';
import { confirmOutlierPrices } from '@/components/fipe/confirm-outlier-prices';
import { chooseOption, confirmAction, type Option } from '@/components/ui/prompts';
import { createEmptyRow, toBulkRow, type BulkRow } from '@/lib/bulk/bulk-rows';
import { formatVehicleTitle } from '@/lib/vehicle-text';
import { runBulkAction } from '@/services/api/vehicles.api';
import { openAd, openPlans } from '@/services/navigation';
import { resetBulkEntry } from '@/stores/bulk-entry-store';
import { removeOfflineDraft } from '@/stores/offline-draft-store';
import { useSessionStore } from '@/stores/session-store';
import { reportBulkResults } from './BulkResultList';
import { openPriceChangeSheet } from './PriceChangeSheet';
import { openSaleSheet } from './SaleSheet';

/** Resolves to whether the seller went through with it. */
type InventoryAction = () => Promise<boolean> | boolean;

function openDealerTool(href: '/bulk-entry' | '/import'): boolean {
  if (useSessionStore.getState().user?.plan === 'free') openPlans();
  else router.push(href);
  return true;
}

function openBulkEntry(rows: BulkRow[]): boolean {
  resetBulkEntry(rows);
  return openDealerTool('/bulk-entry');
}

async function applyAction(
  action: 'publish' | 'archive' | 'delete',
  vehicles: InventoryVehicle[],
): Promise<boolean> {
  const { results } = await runBulkAction({ action, vehicleIds: vehicles.map(({ id }) => id) });
  if (action === 'delete') results.forEach(({ vehicleId }) => removeOfflineDraft(vehicleId));
  reportBulkResults(vehicles, results);
  return true;
}

async function publishVehicles(vehicles: InventoryVehicle[]): Promise<boolean> {
  const outliers = vehicles.filter(
    ({ status, priceComparison }) => status !== 'active' && priceComparison?.isPriceOutlier,
  );
  return (
    (await confirmOutlierPrices(outliers.length)) &&
    (await ensureContactPhone()) &&
    applyAction('publish', vehicles)
  );
}

async function deleteVehicles(vehicles: InventoryVehicle[]): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: t('inventory.deleteTitle', { count: vehicles.length }),
    message: t(
      vehicles.some(({ status }) => status === 'sold')
        ? 'inventory.deleteSoldMessage'
        : 'inventory.deleteMessage',
    ),
    confirmLabel: t('inventory.delete'),
    isDestructive: true,
  });
  return isConfirmed && applyAction('delete', vehicles);
}

/** Offers the actions that apply to at least one of `vehicles` and runs the chosen one. */
export async function runInventoryAction(vehicles: InventoryVehicle[]): Promise<boolean> {
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const hasStatus = (...statuses: VehicleStatus[]): boolean =>
    vehicles.some(({ status }) => statuses.includes(status));
  const options: (Option<InventoryAction> | false | undefined)[] = [
    hasStatus('draft', 'archived') && {
      label: t('editor.publish'),
      icon: 'megaphone',
      value: () => publishVehicles(vehicles),
    },
    onlyVehicle?.status === 'active' && {
      label: t('inventory.viewAd'),
      icon: 'eye',
      value() {
        openAd(onlyVehicle.id);
        return true;
      },
    },
    hasStatus('draft', 'active', 'archived') && {
      label: t('priceChange.title'),
      icon: 'pricetag',
      value: () => openPriceChangeSheet(vehicles),
    },
    onlyVehicle && {
      label: t(hasStatus('sold') ? 'inventory.editSale' : 'inventory.markSold'),
      icon: 'cash',
      value: () => openSaleSheet(onlyVehicle),
    },
    !onlyVehicle && {
      label: t('inventory.editInTable'),
      icon: 'grid',
      value: () => openBulkEntry(vehicles.map(toBulkRow)),
    },
    hasStatus('draft', 'active') && {
      label: t('inventory.archive'),
      icon: 'archive',
      value: () => applyAction('archive', vehicles),
    },
    {
      label: t('inventory.delete'),
      icon: 'trash',
      isDestructive: true,
      value: () => deleteVehicles(vehicles),
    },
  ];
  const title = onlyVehicle
    ? formatVehicleTitle(onlyVehicle)
    : t('inventory.selectedCount', { count: vehicles.length });
  const action = await chooseOption(
    title,
    options.flatMap((option) => option || []),
  );
  return action?.() ?? false;
}

export async function openAddMenu(): Promise<void> {
  const action = await chooseOption<() => unknown>(t('inventory.add'), [
    { label: t('editor.newTitle'), icon: 'car-sport', value: () => router.push('/vehicle/new') },
    {
      label: t('bulkEntry.title'),
      detail: t('bulkEntry.hint'),
      icon: 'grid',
      value: () => openBulkEntry([createEmptyRow()]),
    },
    {
      label: t('websiteImport.title'),
      detail: t('websiteImport.hint'),
      icon: 'globe',
      value: () => openDealerTool('/import'),
    },
  ]);
  action?.();
}
