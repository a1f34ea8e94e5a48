import { z } from 'zod';
import { createQueryNumberSchema, createTextSchema } from './common';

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

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(z.number().min(-90).max(90)),
  lng: createQueryNumberSchema(z.number().min(-180).max(180)),
});
export type Coordinates = z.infer<typeof coordinatesQuerySchema>;
