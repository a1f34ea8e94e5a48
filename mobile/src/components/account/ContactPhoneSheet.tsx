import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/Screen';
import { FormTextField, type TextField } from '@/components/ui/TextField';
import { createFormResolver } from '@/lib/forms/fields';
import { phoneFormSchema } from '@/lib/forms/profile-form';
import { updateProfile } from '@/services/api/account.api';
import { updateCurrentUser, useSessionStore } from '@/stores/session-store';
import { openSheet } from '@/stores/sheet-store';

export function getPhoneFieldProps(): ComponentProps<typeof TextField> {
  return {
    label: t('fields.contactPhone'),
    hint: t('profile.phoneHint'),
    placeholder: t('profile.phonePlaceholder'),
    inputMode: 'tel',
    autoComplete: 'tel',
  };
}

function ContactPhoneSheet({ onSubmit }: { onSubmit(contactPhone: string): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(phoneFormSchema),
    defaultValues: { contactPhone: '' },
  });
  return (
    <ScrollContent>
      <FormTextField control={control} name="contactPhone" {...getPhoneFieldProps()} />
      <Button
        label={t('common.continue')}
        onPress={handleSubmit(({ contactPhone }) => onSubmit(contactPhone))}
      />
    </ScrollContent>
  );
}

/** Asks for and saves the phone before a first publish. Resolves to false when the seller declines. */
export async function ensureContactPhone(): Promise<boolean> {
  if (useSessionStore.getState().user?.contactPhone) return true;
  const contactPhone = await openSheet<string>({
    title: t('editor.phoneTitle'),
    renderContent: (close) => <ContactPhoneSheet onSubmit={close} />,
  });
  if (contactPhone) updateCurrentUser(await updateProfile({ contactPhone }));
  return contactPhone !== undefined;
}
