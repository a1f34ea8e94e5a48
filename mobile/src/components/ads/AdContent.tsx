import type { AdDetail } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { FipeComparison } from '@/components/fipe/FipeComparison';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatCard, StatCardGroup } from '@/components/ui/StatCard';
import { formatMoney, formatNumber } from '@/i18n/format';
import { formatCity } from '@/lib/vehicle-text';
import { PhotoCarousel } from './PhotoCarousel';
import { SellerCard } from './SellerCard';

export function AdContent({ ad }: { ad: AdDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PhotoCarousel photos={ad.photos} />
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="title">{formatMoney(ad.askingPrice)}</AppText>
          <FipeBadge comparison={ad.priceComparison} />
        </View>
        {ad.version ? <AppText>{ad.version}</AppText> : null}
        <AppText variant="detail" color="muted">
          {[ad.colour, formatCity(ad.city, ad.state)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {ad.priceComparison?.isPriceOutlier && <Notice tone="danger" message={t('fipe.outlier')} />}
      <StatCardGroup>
        <StatCard
          isCompact
          icon="calendar"
          label={t('fields.modelYear')}
          value={String(ad.modelYear)}
        />
        <StatCard isCompact icon="speedometer" label={t('fields.km')} value={formatNumber(ad.km)} />
        {ad.fuel && (
          <StatCard isCompact icon="water" label={t('fields.fuel')} value={t(`fuels.${ad.fuel}`)} />
        )}
      </StatCardGroup>
      <FipeComparison ad={ad} />
      {ad.description ? (
        <Section title={t('fields.description')}>
          <AppText selectable>{ad.description}</AppText>
        </Section>
      ) : null}
      <Section title={t('ad.seller')}>
        <SellerCard ad={ad} />
      </Section>
    </>
  );
}
