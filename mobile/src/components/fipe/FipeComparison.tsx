import type { AdDetail } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/LineChart';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatMoney, formatMonth, formatShortMonth } from '@/i18n/format';
import { formatSignedMoney, formatSignedPercent } from '@/lib/vehicle-text';
import { FipeGauge } from './FipeGauge';

/** The comparison, with everything that a buyer needs to check it against FIPE's own table. */
export function FipeComparison({ ad }: { ad: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const comparison = ad.priceComparison;
  if (!comparison) return <Notice tone="near" message={t('fipe.unavailableHint')} />;
  const month = formatMonth(comparison.referenceMonth);
  const year = comparison.isZeroKmReference ? t('fipe.zeroKm') : ad.modelYear;

  return (
    <>
      <Section title={t('fipe.title')}>
        <Card>
          <FipeGauge comparison={comparison} />
          <ValueRow label={t('fields.askingPrice')} value={formatMoney(ad.askingPrice)} />
          <ValueRow
            label={t('fipe.referenceValue')}
            value={formatMoney(comparison.referenceValue)}
          />
          <ValueRow
            label={t('fipe.difference')}
            value={`${formatSignedMoney(comparison.differenceAmount)} (${formatSignedPercent(comparison.differencePercent)})`}
            color={comparison.priceLevel}
          />
          <AppText variant="label" className="mt-1 border-t border-border pt-3">
            {t('fipe.comparedWith')}
          </AppText>
          <ValueRow label={t('fields.version')} value={ad.version ?? ad.model} />
          <ValueRow label={t('fipe.code')} value={ad.fipeCode ?? ''} />
          <ValueRow
            label={t('fields.modelYear')}
            value={`${year} · ${t(`fuels.${comparison.referenceFuel}`)}`}
          />
          <ValueRow label={t('fipe.month')} value={month} />
        </Card>
        {comparison.isOutdated && (
          <Notice tone="near" icon="time-outline" message={t('fipe.outdated', { month })} />
        )}
        <AppText variant="caption" color="muted">
          {t('fipe.average')}
        </AppText>
      </Section>
      {ad.referenceHistory.length > 1 && (
        <Section title={t('fipe.history')}>
          <Card>
            <LineChart
              title={t('fipe.history')}
              formatValue={formatMoney}
              points={ad.referenceHistory.map(({ referenceMonth, value }) => ({
                label: formatMonth(referenceMonth),
                axisLabel: formatShortMonth(referenceMonth),
                value,
              }))}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
