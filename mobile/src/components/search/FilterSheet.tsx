import type { SearchFilter } from '@tabelou/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { chooseBrand, chooseFuel, chooseModel } from '@/components/catalogue/pickers';
import { Button } from '@/components/ui/Button';
import { ActionBar, ScrollContent } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FormTextField } from '@/components/ui/TextField';
import { createFormResolver } from '@/lib/forms/fields';
import { filterFormSchema, toFilterFormValues } from '@/lib/forms/filter-form';
import { useSearchStore } from '@/stores/search-store';
import { openSheet } from '@/stores/sheet-store';
import { LocationFilters } from './LocationFilters';
import { TypeFilter } from './TypeFilter';

const RANGE_FIELD_NAMES = [
  ['yearMin', 'yearMax'],
  ['priceMin', 'priceMax'],
] as const;

function FilterSheet({ onClose }: { onClose(): void }): ReactNode {
  const { filter, city } = useSearchStore();
  const form = useForm({
    resolver: createFormResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filter, city),
  });
  const { control, setValue, setValues } = form;
  const [type, brand, model, fuel, belowFipeOnly] = useWatch({
    control,
    name: ['type', 'brand', 'model', 'fuel', 'belowFipeOnly'],
  });
  const anyLabel = t('common.any');

  function applyFilter(newFilter: SearchFilter): void {
    useSearchStore.setState({ filter: newFilter, city: form.getValues('cityId') });
    onClose();
  }

  return (
    <>
      <ScrollContent>
        <TypeFilter
          value={type ?? undefined}
          onChange={(value) => setValues({ type: value ?? null, brand: null, model: null })}
        />
        <SwitchRow
          label={t('search.belowFipeOnly')}
          value={belowFipeOnly}
          onChange={(value) => setValue('belowFipeOnly', value)}
        />
        <SelectField
          label={t('fields.brand')}
          placeholder={anyLabel}
          value={brand}
          onChoose={() => chooseBrand(type)}
          onChange={(value) => setValues({ brand: value, model: null })}
          onClear={() => setValues({ brand: null, model: null })}
        />
        <SelectField
          label={t('fields.model')}
          placeholder={anyLabel}
          value={model}
          isDisabled={!brand}
          onChoose={() => chooseModel(type, brand ?? '')}
          onChange={(value) => setValue('model', value)}
          onClear={() => setValue('model', null)}
        />
        {RANGE_FIELD_NAMES.map((names) => (
          <View key={names[0]} className="flex-row gap-2">
            {names.map((name) => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(`filters.${name}`)}
                placeholder={anyLabel}
                inputMode="numeric"
                className="flex-1"
              />
            ))}
          </View>
        ))}
        <View className="flex-row gap-2">
          <FormTextField
            control={control}
            name="kmMax"
            label={t('filters.kmMax')}
            placeholder={anyLabel}
            inputMode="numeric"
            className="flex-1"
          />
          <SelectField
            label={t('fields.fuel')}
            placeholder={anyLabel}
            value={fuel && t(`fuels.${fuel}`)}
            className="flex-1"
            onChoose={chooseFuel}
            onChange={(value) => setValue('fuel', value)}
            onClear={() => setValue('fuel', null)}
          />
        </View>
        <LocationFilters form={form} />
      </ScrollContent>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            className="flex-1"
            label={t('search.clearFilters')}
            onPress={() => form.reset(toFilterFormValues({}, null))}
          />
          <Button
            className="flex-1"
            label={t('filters.show')}
            onPress={form.handleSubmit(applyFilter)}
          />
        </View>
      </ActionBar>
    </>
  );
}

export function openFilterSheet(): void {
  void openSheet({
    title: t('filters.title'),
    isTall: true,
    renderContent: (close) => <FilterSheet onClose={close} />,
  });
}
