import { t } from 'i18next';
import { View } from 'react-native';
import { openSheet } from '@/stores/sheet-store';
import { AppText } from './AppText';
import { Button } from './Button';
import { ListRow, type ListRowContent } from './ListRow';
import { ScrollContent } from './Screen';

export interface Option<Value> extends ListRowContent {
  value: Value;
}

/** Resolves to undefined when the user dismisses the sheet. */
export function chooseOption<const Value>(
  title: string,
  options: Option<Value>[],
): Promise<Value | undefined> {
  return openSheet<Value>({
    title,
    renderContent: (close) => (
      <ScrollContent>
        <View>
          {options.map(({ value, ...content }) => (
            <ListRow key={content.label} {...content} onPress={() => close(value)} />
          ))}
        </View>
      </ScrollContent>
    ),
  });
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheet<boolean>({
    title,
    renderContent: (close) => (
      <ScrollContent>
        <AppText color="muted">{message}</AppText>
        <View className="gap-2">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={close} />
        </View>
      </ScrollContent>
    ),
  });
  return isConfirmed === true;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}
