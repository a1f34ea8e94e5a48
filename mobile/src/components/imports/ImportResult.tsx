import type { ImportDraftsResponse, ImportJob } from '@tabelou/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/Screen';

export function ImportResult({
  job,
  result,
}: {
  job: ImportJob;
  result: ImportDraftsResponse;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="checkmark-done"
        title={t('websiteImport.created', { count: result.createdCount })}
        message={
          result.skippedCount > 0
            ? t('websiteImport.skipped', { count: result.skippedCount })
            : undefined
        }
        action={{
          label: t('websiteImport.openInventory'),
          onPress: () => router.dismissTo('/inventory'),
        }}
      />
      {job.pendingPhotoCount > 0 && (
        <Notice
          icon="cloud-download"
          message={t('websiteImport.pendingPhotos', { count: job.pendingPhotoCount })}
        />
      )}
      {job.failedPhotoCount > 0 && (
        <Notice
          tone="danger"
          message={t('websiteImport.failedPhotos', { count: job.failedPhotoCount })}
        />
      )}
    </ScrollContent>
  );
}
