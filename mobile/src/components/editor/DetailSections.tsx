import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityField } from '@/components/cities/CityField';
import { Section } from '@/components/ui/Section';
import { FormTextField, getDateFieldProps } from '@/components/ui/TextField';
import type { VehicleForm } from '@/lib/forms/vehicle-form';

const COST_FIELD_NAMES = ['purchaseCost', 'extraCosts'] as const;

export function DetailSections({ form: { control } }: { form: VehicleForm }): ReactNode {
  const { t } = useTranslation();
  const { field: city, fieldState } = useController({ control, name: 'cityId' });
  return (
    <>
      <Section title={t('editor.details')}>
        <FormTextField control={control} name="colour" label={t('fields.colour')} />
        <FormTextField
          control={control}
          name="description"
          label={t('fields.description')}
          multiline
        />
        <CityField city={city.value} onChange={city.onChange} error={fieldState.error?.message} />
      </Section>
      <Section title={t('editor.privateSection')} subtitle={t('editor.privateHint')}>
        <View className="flex-row gap-2">
          <FormTextField
            control={control}
            name="plate"
            label={t('fields.plate')}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="acquiredAt"
            label={t('fields.acquiredAt')}
            {...getDateFieldProps()}
            className="flex-1"
          />
        </View>
        <View className="flex-row gap-2">
          {COST_FIELD_NAMES.map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t('common.inReais', { label: t(`fields.${name}`) })}
              inputMode="decimal"
              className="flex-1"
            />
          ))}
        </View>
      </Section>
    </>
  );
}
