import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/services/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar keeps it clear of the home indicator. */
  isTab?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isTab,
  leading,
  actions,
  onBack = navigateBack,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      className="flex-1 bg-background"
    >
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
        <View className="min-h-[72px] flex-row items-center gap-2 px-4 py-3">
          {isTab ? (
            leading
          ) : (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
          )}
          <View className={`flex-1 ${isTab ? '' : 'pl-1'}`}>
            <AppText
              role="heading"
              variant={isTab ? 'title' : 'figure'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content of a screen or sheet. */
export function ScrollContent(scrollProps: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-4 pb-6"
      {...scrollProps}
    />
  );
}

/** The bar below the content that holds the main action. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 border-t border-border bg-background px-4 py-3">{children}</View>;
}
