import { formatPhone, profileSchema, type User } from '@tabelou/contract';
import { z } from 'zod';
import { createCityField, createTextField, toCityChoice } from './fields';

const { displayName, role, cityId, storeName, storeWebsite, contactPhone } = profileSchema.shape;

export const profileFormSchema = z.object({
  role,
  displayName: createTextField(displayName),
  cityId: createCityField(cityId),
  storeName: createTextField(storeName),
  storeWebsite: createTextField(storeWebsite),
  contactPhone: createTextField(contactPhone),
});

export const phoneFormSchema = z.object({ contactPhone: createTextField(contactPhone.unwrap()) });

export function toProfileFormValues(user: User): z.input<typeof profileFormSchema> {
  return {
    role: user.role,
    displayName: user.displayName,
    cityId: toCityChoice(user),
    storeName: user.storeName ?? '',
    storeWebsite: user.storeWebsite ?? '',
    contactPhone: user.contactPhone ? formatPhone(user.contactPhone) : '',
  };
}
