import { ACTIVE_AD_LIMITS, MAX_BULK_ROW_COUNT, type InventoryQuery } from '@tabelou/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UserScreenProps } from '@/components/account/requireUser';
import { openAddMenu, runInventoryAction } from '@/components/inventory/inventory-actions';
import { InventoryCard } from '@/components/inventory/InventoryCard';
import { InventoryHeader } from '@/components/inventory/InventoryHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ActionBar, Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { toggleMember } from '@/lib/sets';
import { fetchInventory } from '@/services/api/vehicles.api';
import { playSelectionFeedback } from '@/services/device/haptics';
import { invalidateVehicleQueries } from '@/services/query-client';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';
import { showToast } from '@/stores/toast-store';

export function InventoryScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InventoryQuery>({});
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const hasOfflineDrafts = useOfflineDraftStore(({ drafts }) => drafts.length > 0);
  const inventory = usePagedQuery(['inventory', filter], (cursor) =>
    fetchInventory({ ...filter, cursor }),
  );
  useRefetchOnFocus('inventory');
  const { query, items } = inventory;
  const summary = query.data?.pages[0];
  const selectedVehicles = items?.filter(({ id }) => selectedIds?.has(id)) ?? [];

  const actionMutation = useMutation({
    mutationFn: runInventoryAction,
    onSuccess: (isDone) => isDone && setSelectedIds(null),
    onSettled: invalidateVehicleQueries,
  });

  const selectAllMutation = useMutation({
    async mutationFn() {
      let result = query;
      const getIds = (): string[] =>
        result.data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? [];
      while (result.hasNextPage && getIds().length < MAX_BULK_ROW_COUNT) {
        result = await inventory.loadNextPage();
        if (result.error) throw result.error;
      }
      if (result.hasNextPage || getIds().length > MAX_BULK_ROW_COUNT)
        showToast(t('inventory.selectionLimit', { limit: MAX_BULK_ROW_COUNT }));
      setSelectedIds(new Set(getIds().slice(0, MAX_BULK_ROW_COUNT)));
    },
  });

  const toggleVehicle = useCallback((vehicleId: string) => {
    playSelectionFeedback();
    setSelectedIds((ids) => {
      const newIds = toggleMember(ids ?? [], vehicleId);
      return newIds.size > MAX_BULK_ROW_COUNT ? ids : newIds;
    });
  }, []);

  return (
    <Screen
      isTab
      title={
        selectedIds
          ? t('inventory.selectedCount', { count: selectedVehicles.length })
          : t('tabs.inventory')
      }
      subtitle={
        summary &&
        t('inventory.usage', {
          active: summary.statusCounts.active,
          limit: ACTIVE_AD_LIMITS[user.plan],
        })
      }
      actions={
        selectedIds ? (
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => setSelectedIds(null)}
          />
        ) : (
          <>
            {items?.length ? (
              <IconButton
                icon="checkbox-outline"
                label={t('inventory.select')}
                onPress={() => setSelectedIds(new Set())}
              />
            ) : null}
            <IconButton
              variant="brand"
              icon="add"
              label={t('inventory.add')}
              onPress={openAddMenu}
            />
          </>
        )
      }
    >
      <PagedList
        {...inventory}
        header={<InventoryHeader summary={summary} filter={filter} onChange={setFilter} />}
        getKey={(vehicle) => vehicle.id}
        renderItem={(vehicle) => (
          <InventoryCard
            vehicle={vehicle}
            isSelected={selectedIds?.has(vehicle.id)}
            onToggle={toggleVehicle}
            onOpenActions={actionMutation.mutate}
          />
        )}
        emptyState={
          hasOfflineDrafts ? null : (
            <EmptyState
              icon="car-sport-outline"
              title={t('inventory.empty')}
              message={t('inventory.emptyHint')}
              action={{ label: t('inventory.addFirst'), onPress: openAddMenu }}
            />
          )
        }
      />
      {selectedIds && (
        <ActionBar>
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              className="flex-1"
              label={t('common.selectAll')}
              isLoading={selectAllMutation.isPending}
              onPress={selectAllMutation.mutate}
            />
            <Button
              className="flex-1"
              label={t('inventory.bulkActions')}
              isDisabled={selectedVehicles.length === 0}
              isLoading={actionMutation.isPending}
              onPress={() => actionMutation.mutate(selectedVehicles)}
            />
          </View>
        </ActionBar>
      )}
    </Screen>
  );
}
