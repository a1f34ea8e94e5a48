import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { confirmDiscard } from '@/components/ui/prompts';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/stores/toast-store';

/**
 * Asks before the user leaves a screen with unsaved input. Returns the function that leaves
 * without asking, for use after a save.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, isSaving: boolean): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove((hasUnsavedInput || isSaving) && !isLeaving, async ({ data }) => {
    // A save that is under way cannot be discarded.
    if (isSaving) showToast(t('common.stillSaving'));
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
