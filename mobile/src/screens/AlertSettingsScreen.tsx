import { alertSettingsSchema, type AlertSettings } from '@tabelou/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryPlaceholder } from '@/components/ui/QueryState';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FormTextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { createFormResolver, createNumberField } from '@/lib/forms/fields';
import { fetchAlertSettings, saveAlertSettings } from '@/services/api/alerts.api';
import { getAppServices } from '@/services/app-services';
import { invalidateVehicleQueries } from '@/services/query-client';
import { showToast } from '@/stores/toast-store';

const settingsFormSchema = alertSettingsSchema.extend({
  idleDays: createNumberField(alertSettingsSchema.shape.idleDays),
  opportunityPct: createNumberField(alertSettingsSchema.shape.opportunityPct),
});

function AlertSettingsForm({ settings }: { settings: AlertSettings }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(settingsFormSchema),
    defaultValues: {
      ...settings,
      idleDays: String(settings.idleDays),
      opportunityPct: String(settings.opportunityPct),
    },
  });
  const { field: push } = useController({ control, name: 'pushEnabled' });

  const mutation = useMutation({
    mutationFn: saveAlertSettings,
    onSuccess() {
      invalidateVehicleQueries();
      showToast(t('common.saved'));
    },
  });
  const leaveScreen = useLeaveGuard(formState.isDirty, mutation.isPending);

  return (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="idleDays"
          label={t('alerts.idleDays')}
          hint={t('alerts.idleDaysHint')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="opportunityPct"
          label={t('alerts.opportunityPct')}
          hint={t('alerts.opportunityPctHint')}
          inputMode="numeric"
        />
        <SwitchRow
          label={t('alerts.push')}
          hint={getAppServices().push ? undefined : t('alerts.pushUnavailable')}
          value={push.value}
          onChange={push.onChange}
        />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          onPress={handleSubmit((values) => mutation.mutate(values, { onSuccess: leaveScreen }))}
        />
      </ActionBar>
    </>
  );
}

export function AlertSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['alert-settings'], queryFn: fetchAlertSettings, gcTime: 0 });
  return (
    <Screen title={t('alerts.settings')}>
      {query.data ? (
        <AlertSettingsForm settings={query.data} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
