import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserScreenProps } from '@/components/account/requireUser';
import { VehicleEditor } from '@/components/editor/VehicleEditor';
import { Screen } from '@/components/ui/Screen';
import { toCityChoice } from '@/lib/forms/fields';

export function NewVehicleScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  return (
    <Screen title={t('editor.newTitle')}>
      <VehicleEditor
        status="draft"
        initialDraft={{
          id,
          isNew: true,
          fields: { type: 'car' },
          city: toCityChoice(user),
          photos: [],
          removedPhotoIds: [],
        }}
      />
    </Screen>
  );
}
