import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';
import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT, MAX_SEARCH_TEXT_LENGTH } from '../limits';
import { adDetailSchema, adSummarySchema } from './ads';
import { brandSchema, modelSchema } from './catalogue';
import { stateSchema } from './cities';
import {
  cityIdSchema,
  createNormalizedTextSchema,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  dateSchema,
  fipeCodeSchema,
  fuelSchema,
  idSchema,
  kmSchema,
  modelYearSchema,
  moneySchema,
  vehicleStatusSchema,
  vehicleTypeSchema,
} from './common';
import { priceLevelSchema } from './reference';

function normalizePlate(text: string): string | null {
  const plate = text.replace(/[\s-]/g, '').toUpperCase();
  return plate.length === 7 && isValidLicensePlate(plate) ? plate : null;
}

/** An absent field keeps its value and null clears it. A draft needs only its type. */
export const vehicleFieldsSchema = z
  .object({
    type: vehicleTypeSchema,
    fipeCode: fipeCodeSchema
      .nullable()
      .describe('Sets brand, model and version from the catalogue'),
    brand: brandSchema.nullable(),
    model: modelSchema.nullable(),
    version: createTextSchema(MAX_SEARCH_TEXT_LENGTH).nullable(),
    modelYear: modelYearSchema.nullable(),
    zeroKm: z.boolean(),
    km: kmSchema.nullable(),
    colour: createTextSchema(40).nullable(),
    fuel: fuelSchema.nullable(),
    plate: createNormalizedTextSchema(12, normalizePlate).nullable(),
    askingPrice: moneySchema.nullable(),
    purchaseCost: moneySchema.nullable(),
    extraCosts: moneySchema,
    acquiredAt: dateSchema.nullable(),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    cityId: cityIdSchema.nullable(),
  })
  .partial();
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const createVehicleRequestSchema = vehicleFieldsSchema.extend({
  id: idSchema.optional().describe('Client-generated; a repeated request returns the same vehicle'),
  type: vehicleTypeSchema,
});
export type CreateVehicleRequest = z.infer<typeof createVehicleRequestSchema>;

export const saleSchema = z.object({ salePrice: moneySchema.positive(), soldAt: dateSchema });
export type Sale = z.infer<typeof saleSchema>;

export const updateVehicleRequestSchema = vehicleFieldsSchema.extend({
  ...saleSchema.partial().shape,
  status: vehicleStatusSchema.optional(),
});
export type UpdateVehicleRequest = z.infer<typeof updateVehicleRequestSchema>;

/** A row of the owner's inventory. Only the owner receives it. */
export const inventoryVehicleSchema = adSummarySchema.extend({
  status: vehicleStatusSchema,
  brand: z.string().nullable(),
  model: z.string().nullable(),
  modelYear: z.int().nullable(),
  km: z.int().nullable(),
  askingPrice: z.number().nullable(),
  cityId: z.int().nullable(),
  city: z.string().nullable(),
  state: stateSchema.nullable(),
  plate: z.string().nullable(),
  purchaseCost: z.number().nullable(),
  extraCosts: z.number(),
  acquiredAt: z.string().nullable(),
  soldAt: z.string().nullable(),
  salePrice: z.number().nullable(),
  daysInStock: z.int(),
  previousPriceLevel: priceLevelSchema
    .nullable()
    .describe("An active ad's level under the previous FIPE month, when the new month changed it"),
});
export type InventoryVehicle = z.infer<typeof inventoryVehicleSchema>;

/** Ad detail with the private fields. Only the owner receives it. */
export const ownVehicleSchema = adDetailSchema.extend({
  ...inventoryVehicleSchema.shape,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  publishedAt: z.string().nullable(),
  sourceUrl: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type OwnVehicle = z.infer<typeof ownVehicleSchema>;

export const inventoryQuerySchema = cursorQuerySchema.extend({
  status: vehicleStatusSchema.optional(),
  levelChangedOnly: z.stringbool().optional().describe('Only ads with a `previousPriceLevel`'),
});
export type InventoryQuery = z.infer<typeof inventoryQuerySchema>;

export const inventoryPageSchema = createPageSchema(inventoryVehicleSchema).extend({
  statusCounts: z.record(vehicleStatusSchema, z.int()),
  levelChangeCount: z.int().describe('Ads with a `previousPriceLevel`, whatever the filter'),
});
export type InventoryPage = z.infer<typeof inventoryPageSchema>;

export const photoUploadQuerySchema = z.object({
  photoId: idSchema.optional().describe('Client-generated; a repeated upload stores one photo'),
});
export const photoOrderRequestSchema = z.object({
  photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT),
});
