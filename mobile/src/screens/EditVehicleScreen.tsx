import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleEditor } from '@/components/editor/VehicleEditor';
import { QueryPlaceholder } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { toVehicleDraft } from '@/lib/forms/vehicle-form';
import { isOwnVehicle } from '@/lib/vehicle-checks';
import { fetchOwnVehicle } from '@/services/api/vehicles.api';
import { findOfflineDraft } from '@/stores/offline-draft-store';

export function EditVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [offlineDraft] = useState(() => findOfflineDraft(id));
  // The form starts from the first data it gets, so that must never come from the cache.
  const query = useQuery({
    queryKey: ['own-vehicle', id],
    queryFn: () => fetchOwnVehicle(id),
    enabled: !offlineDraft,
    gcTime: 0,
  });
  const vehicle = query.data;
  if (vehicle && !isOwnVehicle(vehicle))
    return <Redirect href={{ pathname: '/ad/[id]', params: { id } }} />;
  const draft = offlineDraft ?? (vehicle && toVehicleDraft(vehicle));
  const status = vehicle?.status ?? 'draft';

  return (
    <Screen title={t('editor.editTitle')} subtitle={draft && t(`statuses.${status}`)}>
      {draft ? (
        <VehicleEditor initialDraft={draft} status={status} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
