import { parseFuel, parseModelYear, type CatalogueVersion } from '@tabelou/contract';
import { t } from 'i18next';
import {
  chooseBrand,
  chooseModel,
  chooseModelYear,
  chooseVersion,
  chooseVersionByText,
} from '@/components/catalogue/pickers';
import { chooseOption } from '@/components/ui/prompts';
import {
  changeVehicleFields,
  type VehicleForm,
  type VehicleFormValues,
} from '@/lib/forms/vehicle-form';

export const CATALOGUE_STEPS = ['brand', 'model', 'modelYear', 'version'] as const;
type CatalogueStep = (typeof CATALOGUE_STEPS)[number];

export const EMPTY_VERSION_FIELDS = { fipeCode: null, version: '' };

function toVersionFields({
  type,
  brand,
  model,
  version,
  fipeCode,
  fuels,
}: CatalogueVersion): Partial<VehicleFormValues> {
  // FIPE files many flex vehicles under gasoline, so the name comes first. Of two fuels the seller chooses.
  const fuel = fuels.length === 1 ? (parseFuel(version) ?? fuels[0]) : null;
  return { type, brand, model, version, fipeCode, fuel };
}

async function chooseStep(
  step: CatalogueStep,
  values: VehicleFormValues,
): Promise<Partial<VehicleFormValues> | undefined> {
  const { type, brand, model } = values;
  if (step === 'version') {
    const version = await chooseVersion({
      type,
      brand,
      model,
      modelYear: parseModelYear(values.modelYear).value ?? undefined,
    });
    return version && toVersionFields(version);
  }
  const pickers = {
    brand: () => chooseBrand(type),
    model: () => chooseModel(type, brand),
    modelYear: () => chooseModelYear({ type, brand, model }),
  };
  const choice = await pickers[step]();
  if (choice === undefined) return undefined;
  if (String(choice) === values[step]) return {};
  return {
    ...EMPTY_VERSION_FIELDS,
    ...(step === 'brand' && { model: '' }),
    [step]: String(choice),
  };
}

/** Opens the pickers one after another from `firstStep`, until the last one or a dismissal. */
export async function selectFromCatalogue(
  form: VehicleForm,
  firstStep: CatalogueStep,
): Promise<undefined> {
  for (const step of CATALOGUE_STEPS.slice(CATALOGUE_STEPS.indexOf(firstStep))) {
    const changes = await chooseStep(step, form.getValues());
    if (!changes) return;
    changeVehicleFields(form, changes);
  }
}

/** Resolves to whether the seller chose a version. */
export async function selectByText(form: VehicleForm): Promise<boolean> {
  const values = form.getValues();
  const q = values.fipeCode ? '' : [values.brand, values.model, values.version].join(' ').trim();
  const version = await chooseVersionByText({ type: values.type, q });
  if (!version) return false;
  changeVehicleFields(form, toVersionFields(version));
  if (!version.modelYears.includes(parseModelYear(values.modelYear).value ?? 0)) {
    const modelYear = await chooseOption(
      t('fields.modelYear'),
      version.modelYears.map(String).map((value) => ({ value, label: value })),
    );
    if (modelYear) changeVehicleFields(form, { modelYear });
  }
  return true;
}
