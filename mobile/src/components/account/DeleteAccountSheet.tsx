import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { deleteAccount } from '@/services/api/account.api';
import { invalidateVehicleQueries } from '@/services/query-client';
import { clearUserData } from '@/services/session';
import { openSheet } from '@/stores/sheet-store';
import { showToast } from '@/stores/toast-store';

function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const [text, setText] = useState('');
  const word = t('profile.deleteWord');
  const mutation = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await clearUserData();
      invalidateVehicleQueries();
      showToast(t('profile.deleted'));
      onClose();
    },
  });
  return (
    <ScrollContent>
      <AppText color="muted">{t('profile.deleteMessage')}</AppText>
      <TextField
        label={t('profile.deletePrompt', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('profile.deleteData')}
        isDisabled={text.trim().toUpperCase() !== word}
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </ScrollContent>
  );
}

export function openDeleteAccountSheet(): void {
  void openSheet({
    title: t('profile.deleteData'),
    renderContent: (close) => <DeleteAccountSheet onClose={close} />,
  });
}
