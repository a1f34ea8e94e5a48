import { parseVehicleType } from '@tabelou/contract';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVehicleTypeOptions } from '@/components/catalogue/pickers';
import { VersionSuggestion } from '@/components/catalogue/VersionSuggestion';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { chooseOption } from '@/components/ui/prompts';
import { SelectField } from '@/components/ui/SelectField';
import { getDateFieldProps, TextField } from '@/components/ui/TextField';
import { getMatchesQuery, type BulkRow } from '@/lib/bulk/bulk-rows';
import type { ColumnName } from '@/lib/bulk/columns';
import { getRowType } from '@/lib/bulk/row-validation';
import { setBulkCell, updateBulkRow, updateBulkRows } from '@/stores/bulk-entry-store';

export const BulkRowCard = memo(function BulkRowCard({
  row,
  position,
}: {
  row: BulkRow;
  position: number;
}): ReactNode {
  const { t } = useTranslation();
  const { id, cells, errors, original } = row;
  const matchesQuery = getMatchesQuery(row);
  const type = parseVehicleType(getRowType(row));
  const title = [cells.vehicle, original?.vehicle.plate].filter(Boolean).join(' · ');

  function getCellProps(column: Exclude<ColumnName, 'type'>): ComponentProps<typeof TextField> {
    return {
      isCompact: true,
      label: t(`bulkEntry.columns.${column}`),
      value: cells[column],
      error: errors[column],
      onChangeText: (text) => setBulkCell(id, column, text),
    };
  }

  return (
    <Card role="group" aria-label={t('bulkEntry.row', { position })} className="gap-2 px-3 pb-3">
      <View className="-mb-2 -mr-3 flex-row items-center">
        <AppText variant="label" className="flex-1" numberOfLines={2}>
          {original ? title : t('bulkEntry.row', { position })}
        </AppText>
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('bulkEntry.removeRow', { position })}
          onPress={() => updateBulkRows((rows) => rows.filter((otherRow) => otherRow.id !== id))}
        />
      </View>
      {!original && (
        <TextField
          {...getCellProps('vehicle')}
          placeholder={t('versions.findPlaceholder')}
          autoCorrect={false}
        />
      )}
      <View className="flex-row gap-1.5">
        <SelectField
          isCompact
          className="flex-[6]"
          label={t('fields.type')}
          value={type ? t(`vehicleTypes.${type}`) : cells.type}
          error={errors.type}
          isDisabled={Boolean(original)}
          onChoose={() => chooseOption(t('fields.type'), getVehicleTypeOptions())}
          onChange={(value) => setBulkCell(id, 'type', value)}
        />
        <TextField {...getCellProps('modelYear')} inputMode="numeric" className="flex-[5]" />
        <TextField {...getCellProps('km')} inputMode="numeric" className="flex-[5]" />
      </View>
      <View className="flex-row gap-1.5">
        <TextField {...getCellProps('askingPrice')} inputMode="decimal" className="flex-[5]" />
        <TextField {...getCellProps('purchaseCost')} inputMode="decimal" className="flex-[5]" />
        <TextField {...getCellProps('acquiredAt')} {...getDateFieldProps()} className="flex-[6]" />
      </View>
      {matchesQuery && (
        <VersionSuggestion
          query={matchesQuery}
          suggestion={row.suggestion}
          confirmedVersion={row.version}
          onConfirm={(version) => updateBulkRow(id, () => ({ version }))}
        />
      )}
      {errors.row ? <Notice tone="danger" message={errors.row} /> : null}
    </Card>
  );
});
