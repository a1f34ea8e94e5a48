import type { CatalogueVersion, MatchesQuery } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { chooseVersionByText } from './pickers';

interface VersionSuggestionProps {
  query: MatchesQuery;
  suggestion: CatalogueVersion | null | undefined;
  confirmedVersion: CatalogueVersion | undefined;
  onConfirm(version: CatalogueVersion): void;
}

/** A wrong version means a wrong badge, so a suggestion counts only once the seller confirms it. */
export function VersionSuggestion({
  query,
  suggestion,
  confirmedVersion,
  onConfirm,
}: VersionSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const shownVersion = confirmedVersion ?? suggestion;
  const text = shownVersion?.version ?? t('versions.none');
  const { modelYear } = query;

  async function chooseOtherVersion(): Promise<void> {
    const version = await chooseVersionByText(query);
    if (version) onConfirm(version);
  }

  return (
    <View className="flex-row items-center gap-1 rounded-xl bg-background px-2.5">
      <Pressable
        role="button"
        aria-label={`${t('versions.change')}: ${text}`}
        onPress={chooseOtherVersion}
        className="min-h-11 flex-1 py-2 active:opacity-70"
      >
        <View className="flex-row items-center gap-1">
          <AppText variant="caption" color="muted">
            {t(suggestion && !confirmedVersion ? 'versions.suggested' : 'fields.fipeCode')}
          </AppText>
          <Icon name="chevron-down" color="muted" size={14} />
        </View>
        <AppText variant="label">{text}</AppText>
        {modelYear !== undefined && shownVersion?.modelYears.includes(modelYear) === false && (
          <AppText variant="caption" color="danger">
            {t('versions.missingYear', { modelYear })}
          </AppText>
        )}
      </Pressable>
      {confirmedVersion && <Icon name="checkmark-circle" color="brand" size={24} />}
      {suggestion && !confirmedVersion && (
        <Button
          variant="text"
          label={t('versions.confirm')}
          onPress={() => onConfirm(suggestion)}
        />
      )}
    </View>
  );
}

export function ConfirmAllButton({
  count,
  onPress,
}: {
  count: number;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Button
        variant="secondary"
        icon="checkmark-done"
        label={t('versions.confirmAll', { count })}
        onPress={onPress}
      />
    )
  );
}
