import { stateSchema, type SearchFilter } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityField } from '@/components/cities/CityField';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { chooseOption } from '@/components/ui/prompts';
import { SelectField } from '@/components/ui/SelectField';
import { useIsLocationDenied } from '@/hooks/useDeviceCity';
import { formatKm } from '@/i18n/format';
import type { FilterFormValues } from '@/lib/forms/filter-form';

const RADIUS_OPTIONS_KM = [25, 50, 100, 300];
const STATE_OPTIONS = stateSchema.options.map((value) => ({ value, label: value }));

/** A state and a city exclude each other, because a radius can cross a state border. */
export function LocationFilters({
  form,
}: {
  form: UseFormReturn<FilterFormValues, unknown, SearchFilter>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, setValues } = form;
  const [state, city, radiusKm] = useWatch({ control, name: ['state', 'cityId', 'radiusKm'] });
  const isLocationDenied = useIsLocationDenied();
  const isRadiusDisabled = isLocationDenied || !city;
  const disabledReason = t(
    isLocationDenied ? 'filters.radiusNeedsLocation' : 'filters.radiusNeedsCity',
  );

  return (
    <>
      <SelectField
        label={t('filters.state')}
        placeholder={t('common.any')}
        value={state}
        onChoose={() => chooseOption(t('filters.state'), STATE_OPTIONS)}
        onChange={(value) => setValues({ state: value, cityId: null, radiusKm: null })}
        onClear={() => setValue('state', null)}
      />
      <CityField
        city={city}
        placeholder={t('common.any')}
        onChange={(value) => setValues({ cityId: value, state: null })}
        onClear={() => setValues({ cityId: null, radiusKm: null })}
      />
      <Field label={t('filters.radius')} hint={isRadiusDisabled ? disabledReason : undefined}>
        <View className="flex-row flex-wrap gap-x-2">
          {RADIUS_OPTIONS_KM.map((value) => (
            <Chip
              key={value}
              label={formatKm(value)}
              isSelected={value === radiusKm}
              isDisabled={isRadiusDisabled && value !== radiusKm}
              onPress={() => setValue('radiusKm', value === radiusKm ? null : value)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
