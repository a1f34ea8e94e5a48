import { MAX_BULK_ROW_COUNT } from '@tabelou/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkRowCard } from '@/components/bulk/BulkRowCard';
import { openPasteSheet } from '@/components/bulk/PasteSheet';
import { saveBulkRows } from '@/components/bulk/save-bulk-rows';
import { ConfirmAllButton } from '@/components/catalogue/VersionSuggestion';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/VirtualList';
import { ActionBar, Screen } from '@/components/ui/Screen';
import { useBulkSuggestions } from '@/hooks/useBulkSuggestions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { createEmptyRow, isRowChanged } from '@/lib/bulk/bulk-rows';
import { invalidateVehicleQueries } from '@/services/query-client';
import { updateBulkRows, useBulkEntryStore } from '@/stores/bulk-entry-store';

function addRow(): void {
  updateBulkRows((rows) => [...rows, createEmptyRow()]);
}

function confirmSuggestions(): void {
  updateBulkRows((rows) =>
    rows.map((row) => ({ ...row, version: row.version ?? row.suggestion ?? undefined })),
  );
}

export function BulkEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const rows = useBulkEntryStore((state) => state.rows);
  const hasChanges = rows.some(isRowChanged);
  const isEditingInventory = rows.some(({ original }) => original);
  useBulkSuggestions(rows);
  const saveMutation = useMutation({
    mutationFn: saveBulkRows,
    onSettled: invalidateVehicleQueries,
  });
  const leaveScreen = useLeaveGuard(hasChanges, saveMutation.isPending);

  return (
    <Screen
      title={t(isEditingInventory ? 'inventory.editInTable' : 'bulkEntry.title')}
      subtitle={t('bulkEntry.rowCount', { current: rows.length, limit: MAX_BULK_ROW_COUNT })}
    >
      <CardList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <BulkRowCard row={item} position={index + 1} />}
        // A focused cell that scrolls away is recycled for another row.
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          isEditingInventory ? null : (
            <Button
              variant="secondary"
              icon="clipboard"
              className="mb-3"
              label={t('bulkEntry.paste')}
              onPress={openPasteSheet}
            />
          )
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            icon="add"
            className="mt-3"
            label={t('bulkEntry.addRow')}
            isDisabled={rows.length >= MAX_BULK_ROW_COUNT}
            onPress={addRow}
          />
        }
      />
      <ActionBar>
        <ConfirmAllButton
          count={rows.filter(({ suggestion, version }) => suggestion && !version).length}
          onPress={confirmSuggestions}
        />
        <Button
          label={t(isEditingInventory ? 'common.save' : 'bulkEntry.saveDrafts')}
          isDisabled={!hasChanges}
          isLoading={saveMutation.isPending}
          onPress={() =>
            saveMutation.mutate(undefined, {
              onSuccess: (isComplete) => isComplete && leaveScreen(),
            })
          }
        />
      </ActionBar>
    </Screen>
  );
}
