import { z } from 'zod';
import { normalizePhone } from '../rules/phone';
import { stateSchema } from './cities';
import {
  cityIdSchema,
  createNormalizedTextSchema,
  createTextSchema,
  webAddressSchema,
} from './common';
import { planSchema } from './plans';

export const roleSchema = z.enum(['buyer', 'seller']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  storeName: z.string().nullable(),
  storeWebsite: z.string().nullable(),
  cityId: z.int().nullable(),
  city: z.string().nullable(),
  state: stateSchema.nullable(),
  contactPhone: z.string().nullable(),
  plan: planSchema.describe('`free` from the moment a paid plan expires'),
  planExpiresAt: z.string().nullable(),
  isOnboarded: z.boolean().describe('Whether the user has a display name and a city'),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  displayName: createTextSchema(80).min(1),
  role: roleSchema,
  cityId: cityIdSchema,
  storeName: createTextSchema(80).nullable(),
  storeWebsite: webAddressSchema.nullable(),
  contactPhone: createNormalizedTextSchema(30, normalizePhone).nullable(),
});
export const updateProfileRequestSchema = profileSchema.partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const signInRequestSchema = z.object({ idToken: createTextSchema(8192).min(1) });
export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const pushTokenRequestSchema = z.object({
  pushToken: createTextSchema(1024).min(1).nullable(),
});
