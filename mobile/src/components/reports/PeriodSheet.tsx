import { reportPeriodSchema, type ReportPeriod } from '@tabelou/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/Screen';
import { FormTextField, getDateFieldProps } from '@/components/ui/TextField';
import { formatDateInput } from '@/i18n/format';
import { createDateField, createFormResolver } from '@/lib/forms/fields';
import { openSheet } from '@/stores/sheet-store';

const periodFormSchema = z
  .object({ from: createDateField(z.string()), to: createDateField(z.string()) })
  .pipe(reportPeriodSchema);

function PeriodSheet({
  period,
  onSubmit,
}: {
  period: ReportPeriod;
  onSubmit(period: ReportPeriod): void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(periodFormSchema),
    defaultValues: { from: formatDateInput(period.from), to: formatDateInput(period.to) },
  });
  return (
    <ScrollContent>
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="from"
          label={t('reports.from')}
          {...getDateFieldProps()}
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="to"
          label={t('reports.to')}
          {...getDateFieldProps()}
          className="flex-1"
        />
      </View>
      <Button label={t('common.apply')} onPress={handleSubmit(onSubmit)} />
    </ScrollContent>
  );
}

export function choosePeriod(period: ReportPeriod): Promise<ReportPeriod | undefined> {
  return openSheet({
    title: t('reports.periods.custom'),
    renderContent: (close) => <PeriodSheet period={period} onSubmit={close} />,
  });
}
