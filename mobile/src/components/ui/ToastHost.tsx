import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/stores/toast-store';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4500;
const BOTTOM_BAR_CLEARANCE = 84;

/** Shows the toast above the keyboard and the tab or action bar. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="pointer-events-none absolute inset-0 justify-end"
    >
      {toast && (
        <View
          role="status"
          className="mx-4 rounded-xl bg-foreground px-4 py-3"
          style={{ marginBottom: insets.bottom + BOTTOM_BAR_CLEARANCE }}
        >
          <AppText variant="label" color="background">
            {toast.message}
          </AppText>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
