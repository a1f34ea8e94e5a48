import { roleSchema, type User } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '@/components/cities/CityField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ActionBar, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormTextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfileMutation } from '@/hooks/useProfileMutation';
import { createFormResolver } from '@/lib/forms/fields';
import { profileFormSchema, toProfileFormValues } from '@/lib/forms/profile-form';
import { getPhoneFieldProps } from './ContactPhoneSheet';

/** Saves the profile and returns to the previous screen. */
export function ProfileForm({ user, submitLabel }: { user: User; submitLabel: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: toProfileFormValues(user),
  });
  const { field: role } = useController({ control, name: 'role' });
  const { field: city } = useController({ control, name: 'cityId' });
  const mutation = useProfileMutation();
  const leaveScreen = useLeaveGuard(formState.isDirty, mutation.isPending);
  const { errors } = formState;
  const showsSellerFields =
    role.value === 'seller' ||
    Boolean(errors.contactPhone ?? errors.storeName ?? errors.storeWebsite);

  return (
    <>
      <ScrollContent>
        <Field label={t('profile.role')}>
          <SegmentedControl
            label={t('profile.role')}
            options={roleSchema.options.map((value) => ({
              value,
              label: t(`profile.roles.${value}`),
            }))}
            value={role.value}
            onChange={role.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="displayName"
          label={t('fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <CityField city={city.value} onChange={city.onChange} error={errors.cityId?.message} />
        {showsSellerFields && (
          <>
            <FormTextField control={control} name="contactPhone" {...getPhoneFieldProps()} />
            <FormTextField
              control={control}
              name="storeName"
              label={t('fields.storeName')}
              placeholder={t('common.optional')}
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name="storeWebsite"
              label={t('fields.storeWebsite')}
              placeholder={t('common.optional')}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={submitLabel}
          isLoading={mutation.isPending}
          onPress={handleSubmit((profile) => mutation.mutate(profile, { onSuccess: leaveScreen }))}
        />
      </ActionBar>
    </>
  );
}
