import { getBusinessDate, type Report, type ReportPeriod } from '@tabelou/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserScreenProps } from '@/components/account/requireUser';
import { choosePeriod } from '@/components/reports/PeriodSheet';
import { ReportContent } from '@/components/reports/ReportContent';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryState';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { buildReportHtml, formatPeriod } from '@/lib/report-html';
import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset } from '@/lib/report-periods';
import { fetchReport } from '@/services/api/reports.api';
import { getAppServices } from '@/services/app-services';

export function ReportsScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ period?: string }>();
  const [selection, setSelection] = useState<PeriodPreset | ReportPeriod>(
    PERIOD_PRESETS.find((preset) => preset === params.period) ?? 'last90Days',
  );
  const isPreset = typeof selection === 'string';
  const period = isPreset ? getPresetPeriod(selection, getBusinessDate(new Date())) : selection;
  const query = useQuery({ queryKey: ['report', period], queryFn: () => fetchReport(period) });
  const exportMutation = useMutation({
    mutationFn: (report: Report) =>
      getAppServices().sharing.sharePdf(
        buildReportHtml(report, user.storeName ?? user.displayName),
        t('reports.fileName', period),
      ),
  });
  const report = query.data;

  return (
    <Screen title={t('reports.title')} subtitle={formatPeriod(period)}>
      <ScrollContent>
        <ChipRow>
          {PERIOD_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`reports.periods.${preset}`)}
              isSelected={preset === selection}
              onPress={() => setSelection(preset)}
            />
          ))}
          <Chip
            icon="calendar-outline"
            label={t('reports.periods.custom')}
            isSelected={!isPreset}
            onPress={async () => setSelection((await choosePeriod(period)) ?? selection)}
          />
        </ChipRow>
        {report && <StaleNotice query={query} />}
        {report ? <ReportContent report={report} /> : <QueryPlaceholder query={query} />}
      </ScrollContent>
      {report && (
        <ActionBar>
          <Button
            icon="share-outline"
            label={t('reports.exportPdf')}
            isLoading={exportMutation.isPending}
            onPress={() => exportMutation.mutate(report)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
