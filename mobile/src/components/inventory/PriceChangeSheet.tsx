import type { BulkResult, InventoryVehicle, PriceChange } from '@tabelou/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { confirmOutlierPrices } from '@/components/fipe/confirm-outlier-prices';
import { Button } from '@/components/ui/Button';
import { ActionBar, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormTextField } from '@/components/ui/TextField';
import { createFormResolver } from '@/lib/forms/fields';
import { priceChangeFormSchema } from '@/lib/forms/price-change-form';
import { runBulkAction } from '@/services/api/vehicles.api';
import { invalidateVehicleQueries } from '@/services/query-client';
import { openSheet } from '@/stores/sheet-store';
import { BulkResultList, reportBulkResults } from './BulkResultList';

const MODES = ['percent', 'amount', 'fipe_percent'] as const;

interface Preview {
  change: PriceChange;
  results: BulkResult[];
  /** One id per preview, so that applying it again after a lost answer changes nothing more. */
  requestId: string;
}

function PriceChangeSheet({
  vehicles,
  onApplied,
}: {
  vehicles: InventoryVehicle[];
  onApplied(): void;
}): ReactNode {
  const vehicleIds = vehicles.map(({ id }) => id);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(priceChangeFormSchema),
    defaultValues: { mode: 'percent' as const, isIncrease: false, value: '' },
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: direction } = useController({ control, name: 'isIncrease' });

  const previewMutation = useMutation({
    async mutationFn(change: PriceChange): Promise<Preview> {
      const { results } = await runBulkAction({
        action: 'preview_price_change',
        vehicleIds,
        change,
      });
      return { change, results, requestId: randomUUID() };
    },
  });
  const applyMutation = useMutation({
    async mutationFn({ change, results, requestId }: Preview) {
      const outliers = results.filter(({ price }) => price?.priceComparison?.isPriceOutlier);
      if (!(await confirmOutlierPrices(outliers.length))) return;
      const response = await runBulkAction({
        action: 'change_price',
        vehicleIds,
        change,
        requestId,
      });
      onApplied();
      reportBulkResults(vehicles, response.results);
    },
    onSettled: invalidateVehicleQueries,
  });

  const preview = previewMutation.data;
  if (preview) {
    const count = preview.results.filter(({ error }) => !error).length;
    return (
      <>
        <BulkResultList vehicles={vehicles} results={preview.results} />
        <ActionBar>
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              className="min-w-24"
              label={t('common.back')}
              isDisabled={applyMutation.isPending}
              onPress={previewMutation.reset}
            />
            <Button
              className="flex-1"
              label={t('priceChange.apply', { count })}
              isDisabled={count === 0}
              isLoading={applyMutation.isPending}
              onPress={() => applyMutation.mutate(preview)}
            />
          </View>
        </ActionBar>
      </>
    );
  }

  return (
    <ScrollContent>
      <SegmentedControl
        label={t('priceChange.mode')}
        options={MODES.map((value) => ({ value, label: t(`priceChange.modes.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value !== 'fipe_percent' && (
        <SegmentedControl
          label={t('priceChange.direction')}
          options={[
            { value: false, label: t('priceChange.lower') },
            { value: true, label: t('priceChange.raise') },
          ]}
          value={direction.value}
          onChange={direction.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="value"
        label={t(`priceChange.values.${mode.value}`)}
        inputMode="decimal"
      />
      <Button
        label={t('priceChange.preview')}
        isLoading={previewMutation.isPending}
        onPress={handleSubmit((change) => previewMutation.mutate(change))}
      />
    </ScrollContent>
  );
}

export async function openPriceChangeSheet(vehicles: InventoryVehicle[]): Promise<boolean> {
  const isApplied = await openSheet<boolean>({
    title: t('priceChange.title'),
    isTall: true,
    renderContent: (close) => (
      <PriceChangeSheet vehicles={vehicles} onApplied={() => close(true)} />
    ),
  });
  return isApplied === true;
}
