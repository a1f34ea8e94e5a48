import type {
  CatalogueVersion,
  ImportDraftsRequest,
  ImportItem,
  ImportJob,
} from '@tabelou/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmAllButton } from '@/components/catalogue/VersionSuggestion';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { CardList } from '@/components/ui/VirtualList';
import { ActionBar } from '@/components/ui/Screen';
import { toggleMember } from '@/lib/sets';
import { ImportItemCard } from './ImportItemCard';

interface ImportPreviewProps {
  job: ImportJob;
  isSaving: boolean;
  onSubmit(request: ImportDraftsRequest): void;
}

function getBestVersions(items: ImportItem[]): Record<string, CatalogueVersion | undefined> {
  return Object.fromEntries(items.map(({ id, suggestions }) => [id, suggestions[0]]));
}

export function ImportPreview({ job, isSaving, onSubmit }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const newItemIds = job.items.flatMap(({ id, isImported }) => (isImported ? [] : id));
  const [selectedIds, setSelectedIds] = useState(() => new Set(newItemIds));
  const [versions, setVersions] = useState(() =>
    getBestVersions(job.items.filter(({ fipeCode }) => fipeCode)),
  );
  const selectedItems = job.items.filter(({ id }) => selectedIds.has(id));
  const unconfirmedItems = selectedItems.filter(
    ({ id, suggestions }) => suggestions.length > 0 && !versions[id],
  );
  const hasSelection = selectedItems.length > 0;

  return (
    <>
      <CardList
        data={job.items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            {job.isPartial && <Notice message={t('websiteImport.partial')} />}
            <View className="min-h-11 flex-row items-center">
              <AppText variant="strong" className="flex-1">
                {t('websiteImport.found', { count: job.foundCount })}
              </AppText>
              {newItemIds.length > 0 && (
                <Button
                  variant="text"
                  label={t(hasSelection ? 'common.selectNone' : 'common.selectAll')}
                  onPress={() => setSelectedIds(new Set(hasSelection ? [] : newItemIds))}
                />
              )}
            </View>
          </View>
        }
        renderItem={({ item }) => (
          <ImportItemCard
            item={item}
            isSelected={selectedIds.has(item.id)}
            confirmedVersion={versions[item.id]}
            onToggle={() => setSelectedIds((ids) => toggleMember(ids, item.id))}
            onConfirm={(version) => setVersions((current) => ({ ...current, [item.id]: version }))}
          />
        )}
      />
      <ActionBar>
        <ConfirmAllButton
          count={unconfirmedItems.length}
          onPress={() => setVersions({ ...versions, ...getBestVersions(unconfirmedItems) })}
        />
        <Button
          label={t('websiteImport.create', { count: selectedItems.length })}
          isDisabled={!hasSelection}
          isLoading={isSaving}
          onPress={() =>
            onSubmit({
              items: selectedItems.map(({ id }) => ({ id, fipeCode: versions[id]?.fipeCode })),
            })
          }
        />
      </ActionBar>
    </>
  );
}
