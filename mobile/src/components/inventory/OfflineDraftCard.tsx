import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { confirmDiscard } from '@/components/ui/prompts';
import { openVehicleEditor } from '@/services/navigation';
import { removeOfflineDraft, type OfflineDraft } from '@/stores/offline-draft-store';
import { VehicleSummary } from './VehicleSummary';

export function OfflineDraftCard({ draft }: { draft: OfflineDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="article" className="p-0">
      <Pressable
        role="link"
        onPress={() => openVehicleEditor(draft.id)}
        className="gap-2 p-3 active:opacity-70"
      >
        <VehicleSummary
          vehicle={draft.fields}
          price={draft.fields.askingPrice}
          trailing={<View className="w-6" />}
        />
        <View className="flex-row flex-wrap gap-2">
          <Badge tone="near" label={t('statuses.draft')} />
          {draft.isRefused ? (
            <Badge tone="danger" icon="warning" label={t('inventory.refused')} />
          ) : (
            <Badge tone="near" icon="cloud-offline" label={t('inventory.unsent')} />
          )}
        </View>
      </Pressable>
      <View className="absolute right-0 top-0">
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('common.discard')}
          onPress={async () => (await confirmDiscard()) && removeOfflineDraft(draft.id)}
        />
      </View>
    </Card>
  );
}
