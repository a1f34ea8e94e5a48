import {
  findConsistencyErrors,
  findPublishErrors,
  getBusinessDate,
  vehicleFieldsSchema,
  type CreateVehicleRequest,
  type FieldErrors,
  type OwnVehicle,
} from '@tabelou/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatDateInput, formatNumber } from '@/i18n/format';
import {
  createCityField,
  createDateField,
  createNumberField,
  createTextField,
  createYearField,
  toCityChoice,
  type CityChoice,
} from './fields';

/** A photo without `thumbnailUrl` is a file on the device. */
export interface DraftPhoto {
  id: string;
  thumbnailUrl?: string;
}

/** A vehicle as the editor holds it. Offline drafts are stored in this shape. */
export interface VehicleDraft {
  id: string;
  isNew: boolean;
  fields: Omit<CreateVehicleRequest, 'id'>;
  city: CityChoice | null;
  photos: DraftPhoto[];
  removedPhotoIds: string[];
}

const rules = vehicleFieldsSchema.required().shape;

export const vehicleFormSchema = z.object({
  type: rules.type,
  fipeCode: rules.fipeCode,
  brand: createTextField(rules.brand),
  model: createTextField(rules.model),
  version: createTextField(rules.version),
  modelYear: createYearField(rules.modelYear),
  zeroKm: rules.zeroKm,
  km: createNumberField(rules.km),
  fuel: rules.fuel,
  askingPrice: createNumberField(rules.askingPrice),
  colour: createTextField(rules.colour),
  description: rules.description,
  cityId: createCityField(rules.cityId),
  plate: createTextField(rules.plate),
  purchaseCost: createNumberField(rules.purchaseCost),
  extraCosts: createNumberField(rules.extraCosts.nullable().transform((value) => value ?? 0)),
  acquiredAt: createDateField(rules.acquiredAt),
  photos: z.custom<DraftPhoto[]>(),
  removedPhotoIds: z.array(z.string()),
});
export type VehicleFormValues = z.input<typeof vehicleFormSchema>;
export type VehicleFormOutput = z.output<typeof vehicleFormSchema>;
export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleFormOutput>;

export function toVehicleDraft(vehicle: OwnVehicle): VehicleDraft {
  const photos = vehicle.photos.map(({ id, thumbnailUrl }) => ({ id, thumbnailUrl }));
  return {
    id: vehicle.id,
    isNew: false,
    fields: vehicle,
    city: toCityChoice(vehicle),
    photos,
    removedPhotoIds: [],
  };
}

export function toVehicleFormValues({
  fields,
  city,
  photos,
  removedPhotoIds,
}: VehicleDraft): VehicleFormValues {
  return {
    type: fields.type,
    fipeCode: fields.fipeCode ?? null,
    brand: fields.brand ?? '',
    model: fields.model ?? '',
    version: fields.version ?? '',
    modelYear: String(fields.modelYear ?? ''),
    zeroKm: fields.zeroKm ?? false,
    km: formatNumber(fields.km),
    fuel: fields.fuel ?? null,
    askingPrice: formatNumber(fields.askingPrice),
    colour: fields.colour ?? '',
    description: fields.description ?? '',
    cityId: city,
    plate: fields.plate ?? '',
    purchaseCost: formatNumber(fields.purchaseCost),
    extraCosts: formatNumber(fields.extraCosts || null),
    acquiredAt: formatDateInput(fields.acquiredAt),
    photos,
    removedPhotoIds,
  };
}

/** Applies the rules that span fields, and those of an active ad when `isForAd` is set. */
export function findDraftErrors({ fields, photos }: VehicleDraft, isForAd: boolean): FieldErrors {
  const today = getBusinessDate(new Date());
  return {
    ...(isForAd && findPublishErrors(fields, photos.length, today)),
    ...findConsistencyErrors(fields, today),
  };
}

/** Sets fields as the seller's own change and removes their errors. */
export function changeVehicleFields(form: VehicleForm, values: Partial<VehicleFormValues>): void {
  form.setValues(values, { shouldDirty: true });
  form.clearErrors(Object.keys(values) as (keyof VehicleFormValues)[]);
}
