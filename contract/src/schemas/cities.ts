import { z } from 'zod';
import { createTextSchema } from './common';

// prettier-ignore
export const stateSchema = z.enum([
  'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA',
  'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO',
]);
export type StateCode = z.infer<typeof stateSchema>;

export const citySchema = z.object({
  id: z.int(),
  name: z.string(),
  state: stateSchema,
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof citySchema>;

export const cityQuerySchema = z.object({ q: createTextSchema(100).default('') });

const degreesSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

export const locationQuerySchema = z.object({
  lat: degreesSchema.pipe(z.number().min(-90).max(90)),
  lng: degreesSchema.pipe(z.number().min(-180).max(180)),
  name: createTextSchema(100)
    .optional()
    .describe("The city that the device's geocoder gave; a nearby city of this name wins"),
});
export type LocationQuery = z.infer<typeof locationQuerySchema>;
export type Coordinates = Pick<City, 'lat' | 'lng'>;
