import { webAddressSchema, type ImportDraftsRequest, type ImportJob } from '@tabelou/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { UserScreenProps } from '@/components/account/requireUser';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { ImportResult } from '@/components/imports/ImportResult';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { FormTextField } from '@/components/ui/TextField';
import { describeError } from '@/i18n/error-messages';
import { createFormResolver, createTextField } from '@/lib/forms/fields';
import { createImportDrafts, fetchImport, startImport } from '@/services/api/imports.api';
import { invalidateVehicleQueries } from '@/services/query-client';

const POLL_INTERVAL_MS = 800;
const addressFormSchema = z.object({ url: createTextField(webAddressSchema) });

function isReading(job: ImportJob | undefined): boolean {
  return job?.state === 'pending' || job?.state === 'running';
}

function ImportSteps({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(addressFormSchema),
    defaultValues: { url: user.storeWebsite ?? '' },
  });
  const startMutation = useMutation({ mutationFn: startImport });
  const jobId = startMutation.data?.id ?? '';
  const jobQuery = useQuery({
    queryKey: ['import', jobId],
    queryFn: () => fetchImport(jobId),
    enabled: jobId !== '',
    refetchInterval: ({ state: { data } }) =>
      (!data || isReading(data) || data.pendingPhotoCount > 0) && POLL_INTERVAL_MS,
  });
  const draftsMutation = useMutation({
    mutationFn: (request: ImportDraftsRequest) => createImportDrafts(jobId, request),
    onSuccess: () => jobQuery.refetch(),
    onSettled: invalidateVehicleQueries,
  });

  const job = jobQuery.data ?? startMutation.data;
  if (job && draftsMutation.data) return <ImportResult job={job} result={draftsMutation.data} />;
  if (job?.state === 'done')
    return (
      <ImportPreview
        job={job}
        isSaving={draftsMutation.isPending}
        onSubmit={draftsMutation.mutate}
      />
    );

  return (
    <>
      <ScrollContent>
        <AppText color="muted">{t('websiteImport.explanation')}</AppText>
        <FormTextField
          control={control}
          name="url"
          label={t('fields.url')}
          placeholder={t('websiteImport.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {job?.error && <Notice tone="danger" message={t(`websiteImport.errors.${job.error}`)} />}
        {jobQuery.error && <Notice tone="danger" message={describeError(jobQuery.error)} />}
        {job && isReading(job) && (
          <Card className="items-center gap-2 p-6">
            <Spinner />
            <AppText variant="strong">{t('websiteImport.reading')}</AppText>
            <AppText variant="detail" color="muted" className="text-center">
              {t('websiteImport.progress', {
                pageCount: job.readPageCount,
                foundCount: job.foundCount,
              })}
            </AppText>
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('websiteImport.start')}
          isDisabled={isReading(job)}
          isLoading={startMutation.isPending}
          onPress={handleSubmit(({ url }) => startMutation.mutate(url))}
        />
      </ActionBar>
    </>
  );
}

export function WebsiteImportScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('websiteImport.title')}>
      <ImportSteps user={user} />
    </Screen>
  );
}
