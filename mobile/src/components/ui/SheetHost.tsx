import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useSheetStore, type OpenSheet } from '@/stores/sheet-store';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 100;

function Sheet({ sheet, isTopmost }: { sheet: OpenSheet; isTopmost: boolean }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);
  useSystemBack(sheet.dismiss);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onChange(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) sheet.dismiss();
      else offset.set(withTiming(0));
    });

  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      aria-label={sheet.title}
      onAccessibilityEscape={sheet.dismiss}
      className="absolute inset-0 overflow-hidden bg-black/50"
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={sheet.dismiss}
          style={{ minHeight: insets.top + 24, flexGrow: sheet.isTall ? 0 : 1 }}
        />
        <Animated.View style={[sheet.isTall ? { flex: 1 } : { flexShrink: 1 }, offsetStyle]}>
          <View
            className="shrink grow rounded-t-3xl bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-2 pl-4 pr-2 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <View className="flex-row items-center">
                  <AppText role="heading" variant="heading" className="flex-1" numberOfLines={2}>
                    {sheet.title}
                  </AppText>
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('common.close')}
                    onPress={sheet.dismiss}
                  />
                </View>
              </View>
            </GestureDetector>
            {sheet.content}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * Draws the open sheets above `children`. They are views and not native modals, because iOS cannot
 * present the camera or another modal while one is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheets = useSheetStore((state) => state.sheets);
  const pathname = usePathname();
  // A sheet belongs to its screen, and would cover the Sign-in that a 401 opens.
  useEffect(() => useSheetStore.getState().sheets.forEach((sheet) => sheet.dismiss()), [pathname]);
  return (
    <>
      <View collapsable={false} aria-hidden={sheets.length > 0} className="flex-1">
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} sheet={sheet} isTopmost={sheet === sheets.at(-1)} />
      ))}
    </>
  );
}
