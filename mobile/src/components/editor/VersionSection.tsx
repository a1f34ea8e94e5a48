import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseFuel, getVehicleTypeOptions } from '@/components/catalogue/pickers';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FormTextField } from '@/components/ui/TextField';
import { changeVehicleFields, type VehicleForm } from '@/lib/forms/vehicle-form';
import {
  CATALOGUE_STEPS,
  EMPTY_VERSION_FIELDS,
  selectByText,
  selectFromCatalogue,
} from './version-selection';

export function VersionSection({ form }: { form: VehicleForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [type, fipeCode, fuel, zeroKm] = useWatch({
    control,
    name: ['type', 'fipeCode', 'fuel', 'zeroKm'],
  });
  const stepValues = useWatch({ control, name: CATALOGUE_STEPS });
  const { errors } = useFormState({ control });
  const [isManual, setIsManual] = useState(() => !fipeCode && form.getValues('version') !== '');

  function toggleManualEntry(): void {
    changeVehicleFields(form, isManual ? EMPTY_VERSION_FIELDS : { fipeCode: null });
    setIsManual(!isManual);
  }

  return (
    <Section title={t('editor.vehicle')}>
      <SegmentedControl
        label={t('fields.type')}
        options={getVehicleTypeOptions()}
        value={type}
        onChange={(value) =>
          changeVehicleFields(form, {
            type: value,
            ...(!isManual && { ...EMPTY_VERSION_FIELDS, brand: '', model: '' }),
          })
        }
      />
      <Button
        variant="secondary"
        icon="search"
        label={t('versions.find')}
        onPress={async () => (await selectByText(form)) && setIsManual(false)}
      />
      {CATALOGUE_STEPS.map((step, index) =>
        isManual ? (
          <FormTextField
            key={step}
            control={control}
            name={step}
            label={t(`fields.${step}`)}
            inputMode={step === 'modelYear' ? 'numeric' : 'text'}
            hint={step === 'version' ? t('versions.manualHint') : undefined}
          />
        ) : (
          <SelectField
            key={step}
            label={t(`fields.${step}`)}
            value={stepValues[index]}
            hint={step === 'version' && fipeCode ? `${t('fipe.code')} ${fipeCode}` : undefined}
            error={errors[step === 'version' ? 'fipeCode' : step]?.message}
            isDisabled={stepValues.slice(0, index).includes('')}
            onChoose={() => selectFromCatalogue(form, step)}
          />
        ),
      )}
      <Button
        variant="text"
        className="-my-2 self-start"
        label={t(isManual ? 'versions.useCatalogue' : 'versions.typeManually')}
        onPress={toggleManualEntry}
      />
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="km"
          label={t('fields.km')}
          inputMode="numeric"
          className="flex-1"
        />
        <SelectField
          label={t('fields.fuel')}
          value={fuel && t(`fuels.${fuel}`)}
          className="flex-1"
          onChoose={chooseFuel}
          onChange={(value) => changeVehicleFields(form, { fuel: value })}
        />
      </View>
      <SwitchRow
        label={t('editor.zeroKm')}
        hint={t('editor.zeroKmHint')}
        value={zeroKm}
        onChange={(value) =>
          changeVehicleFields(form, {
            zeroKm: value,
            km: form.getValues('km') || (value ? '0' : ''),
          })
        }
      />
    </Section>
  );
}
