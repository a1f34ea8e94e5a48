import type { Report } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/LineChart';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatCard, StatCardGroup } from '@/components/ui/StatCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDate, formatMoney, formatNumber } from '@/i18n/format';
import { formatIdleCost } from '@/lib/report-html';
import { openVehicleEditor } from '@/services/navigation';

function BrandBars({ brands }: { brands: Report['profitByBrand'] }): ReactNode {
  const { t } = useTranslation();
  const maxAmount = Math.max(1, ...brands.map(({ profit }) => Math.abs(profit)));
  if (brands.length === 0)
    return (
      <AppText variant="detail" color="muted">
        {t('reports.noSales')}
      </AppText>
    );
  return brands.map(({ brand, profit }) => (
    <View key={brand} className="gap-1">
      <ValueRow
        label={brand || t('reports.noBrand')}
        value={formatMoney(profit)}
        color={profit < 0 ? 'danger' : undefined}
      />
      <View
        className={`h-2.5 rounded-full ${profit < 0 ? 'bg-danger' : 'bg-brand'}`}
        style={{ width: `${(Math.abs(profit) / maxAmount) * 100}%` }}
      />
    </View>
  ));
}

export function ReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const weeklyPoints = report.weeklyProfit.map(({ startDate, profit }) => {
    const date = formatDate(startDate);
    return { label: t('reports.weekOf', { date }), axisLabel: date, value: profit };
  });
  return (
    <>
      <StatCardGroup>
        <StatCard
          icon="trending-up"
          label={t('reports.totalProfit')}
          value={formatMoney(report.totalProfit)}
          color={report.totalProfit < 0 ? 'danger' : undefined}
        />
        <StatCard
          icon="cash"
          label={t('reports.soldCount')}
          value={formatNumber(report.soldCount)}
        />
      </StatCardGroup>
      {report.missingCostCount > 0 && (
        <Notice message={t('reports.missingCostNotice', { count: report.missingCostCount })} />
      )}
      <Section title={t('reports.byBrand')}>
        <Card className="gap-3 p-4">
          <BrandBars brands={report.profitByBrand} />
        </Card>
      </Section>
      <Section title={t('reports.weekly')}>
        <Card>
          <LineChart
            title={t('reports.weekly')}
            points={weeklyPoints}
            formatValue={formatMoney}
            includesZero
          />
        </Card>
      </Section>
      <Section
        title={t('dashboard.idleCapital')}
        subtitle={t('reports.idleHint', { days: report.idleDays })}
      >
        <Card className="p-4">
          <AppText variant="figure">{formatMoney(report.idleCapital)}</AppText>
          {report.idleVehicles.length === 0 && (
            <AppText variant="detail" color="muted">
              {t('reports.noIdle')}
            </AppText>
          )}
          {report.idleVehicles.map((vehicle) => (
            <ListRow
              key={vehicle.vehicleId}
              label={vehicle.title}
              detail={`${formatIdleCost(vehicle)} · ${t('inventory.days', { count: vehicle.daysInStock })}`}
              icon="hourglass-outline"
              onPress={() => openVehicleEditor(vehicle.vehicleId)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
