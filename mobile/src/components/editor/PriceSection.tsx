import {
  comparePrice,
  getPriceAtPercent,
  parseModelYear,
  parseTypedNumber,
  toCentavos,
  toReais,
  type ReferenceValue,
} from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FipeBadge } from '@/components/fipe/FipeBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { FormTextField } from '@/components/ui/TextField';
import { ValueRow } from '@/components/ui/ValueRow';
import { useReferenceValue } from '@/hooks/useReferenceValue';
import { describeError } from '@/i18n/error-messages';
import { formatMoney, formatNumber, formatShortMonth } from '@/i18n/format';
import { changeVehicleFields, type VehicleForm } from '@/lib/forms/vehicle-form';

const SUGGESTED_PERCENTS = [90, 100, 105];

function PriceGuide({
  form,
  reference,
}: {
  form: VehicleForm;
  reference: ReferenceValue;
}): ReactNode {
  const { t } = useTranslation();
  const price = parseTypedNumber(useWatch({ control: form.control, name: 'askingPrice' })).value;
  const { value: referenceValue, referenceMonth, maxBelowFipePrice } = reference;
  const referenceCentavos = toCentavos(referenceValue);
  const setPrice = (reais: number): void =>
    changeVehicleFields(form, { askingPrice: formatNumber(reais) });

  return (
    <>
      <Card>
        {price ? (
          <View className="items-start">
            <FipeBadge
              comparison={{
                ...comparePrice(toCentavos(price), referenceCentavos),
                referenceValue,
                referenceMonth,
              }}
            />
          </View>
        ) : null}
        <ValueRow
          label={`${t('fipe.referenceValue')} (${formatShortMonth(referenceMonth)})`}
          value={formatMoney(referenceValue)}
        />
        <AppText variant="detail">
          {t('editor.maxBelowPrice', { price: formatMoney(maxBelowFipePrice) })}
        </AppText>
      </Card>
      <ChipRow>
        <Chip
          icon="arrow-down-circle"
          label={t('editor.usePrice', { price: formatMoney(maxBelowFipePrice) })}
          onPress={() => setPrice(maxBelowFipePrice)}
        />
        {SUGGESTED_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            label={t('editor.percentOfFipe', { percent })}
            onPress={() => setPrice(toReais(getPriceAtPercent(referenceCentavos, percent)))}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function PriceSection({ form }: { form: VehicleForm }): ReactNode {
  const { t } = useTranslation();
  const [fipeCode, modelYear, fuel, zeroKm] = useWatch({
    control: form.control,
    name: ['fipeCode', 'modelYear', 'fuel', 'zeroKm'],
  });
  const {
    data: reference,
    error,
    isPending,
    refetch,
  } = useReferenceValue({ fipeCode, modelYear: parseModelYear(modelYear).value, fuel, zeroKm });

  return (
    <Section title={t('editor.price')}>
      <FormTextField
        control={form.control}
        name="askingPrice"
        label={t('common.inReais', { label: t('fields.askingPrice') })}
        inputMode="decimal"
        hint={reference === 'incomplete' ? t('editor.chooseVersionForBadge') : undefined}
      />
      {isPending && <Spinner />}
      {typeof reference === 'object' && <PriceGuide form={form} reference={reference} />}
      {reference === 'unavailable' && (
        <Notice tone="near" message={t(fuel ? 'fipe.unavailable' : 'editor.chooseFuelForBadge')} />
      )}
      {error && !reference && (
        <Notice
          tone="near"
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Section>
  );
}
