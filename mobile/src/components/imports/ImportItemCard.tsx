import { MAX_SEARCH_TEXT_LENGTH, type CatalogueVersion, type ImportItem } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { VersionSuggestion } from '@/components/catalogue/VersionSuggestion';
import { VehicleSummary } from '@/components/inventory/VehicleSummary';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';

interface ImportItemCardProps {
  item: ImportItem;
  isSelected: boolean;
  confirmedVersion: CatalogueVersion | undefined;
  onToggle(): void;
  onConfirm(version: CatalogueVersion): void;
}

export function ImportItemCard({
  item,
  isSelected,
  onToggle,
  ...versionProps
}: ImportItemCardProps): ReactNode {
  const { t } = useTranslation();
  const query = {
    q: item.title.slice(0, MAX_SEARCH_TEXT_LENGTH),
    type: item.type ?? undefined,
    modelYear: item.modelYear ?? undefined,
  };
  return (
    <Card role="article" className="gap-2 p-3">
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        disabled={item.isImported}
        onPress={onToggle}
        className="gap-2 active:opacity-70"
      >
        <VehicleSummary
          vehicle={{ ...item, thumbnailUrl: item.photoUrls[0] }}
          price={item.askingPrice}
          trailing={!item.isImported && <CheckMark isChecked={isSelected} />}
        />
        <AppText variant="caption" color="muted">
          {[item.title, item.colour, item.fuel && t(`fuels.${item.fuel}`)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Pressable>
      {item.isImported ? (
        <View className="items-start">
          <Badge tone="near" icon="checkmark" label={t('websiteImport.alreadyImported')} />
        </View>
      ) : (
        <VersionSuggestion query={query} suggestion={item.suggestions[0]} {...versionProps} />
      )}
    </Card>
  );
}
