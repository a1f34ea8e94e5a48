import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { confirmDiscard } from '@/components/ui/prompts';
import { navigateBack } from '@/services/navigation';

/**
 * Asks before the user leaves a screen with unsaved input. Returns the function that leaves
 * without asking, for use after a save.
 */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasUnsavedInput && !isLeaving, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
