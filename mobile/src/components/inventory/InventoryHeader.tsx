import { vehicleStatusSchema, type InventoryPage, type InventoryQuery } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';
import { OfflineDraftCard } from './OfflineDraftCard';

interface InventoryHeaderProps {
  summary: InventoryPage | undefined;
  filter: InventoryQuery;
  onChange(filter: InventoryQuery): void;
}

export function InventoryHeader({ summary, filter, onChange }: InventoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const offlineDrafts = useOfflineDraftStore((state) => state.drafts);
  return (
    <>
      <ChipRow>
        <Chip
          label={t('inventory.filters.all')}
          isSelected={!filter.status && !filter.levelChangedOnly}
          onPress={() => onChange({})}
        />
        {vehicleStatusSchema.options.map((status) => (
          <Chip
            key={status}
            label={`${t(`inventory.filters.${status}`)} ${summary?.statusCounts[status] ?? ''}`}
            isSelected={filter.status === status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipRow>
      {summary && summary.levelChangeCount > 0 && (
        <Notice
          icon="swap-vertical"
          message={t('inventory.levelChanges', { count: summary.levelChangeCount })}
          action={{
            label: t(filter.levelChangedOnly ? 'inventory.showAll' : 'inventory.showChanged'),
            onPress: () => onChange(filter.levelChangedOnly ? {} : { levelChangedOnly: true }),
          }}
        />
      )}
      {offlineDrafts.map((draft) => (
        <OfflineDraftCard key={draft.id} draft={draft} />
      ))}
    </>
  );
}
