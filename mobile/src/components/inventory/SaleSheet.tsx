import {
  getBusinessDate,
  saleSchema,
  type InventoryVehicle,
  type UpdateVehicleRequest,
} from '@tabelou/contract';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/Screen';
import { FormTextField, getDateFieldProps } from '@/components/ui/TextField';
import { formatDateInput, formatNumber } from '@/i18n/format';
import { ApiError } from '@/lib/api-error';
import { createDateField, createFormResolver, createNumberField } from '@/lib/forms/fields';
import { formatVehicleTitle } from '@/lib/vehicle-text';
import { updateVehicle } from '@/services/api/vehicles.api';
import { invalidateVehicleQueries } from '@/services/query-client';
import { openSheet } from '@/stores/sheet-store';
import { showToast } from '@/stores/toast-store';

const saleFormSchema = z.object({
  salePrice: createNumberField(saleSchema.shape.salePrice),
  soldAt: createDateField(saleSchema.shape.soldAt),
});

function SaleSheet({
  vehicle,
  onSaved,
}: {
  vehicle: InventoryVehicle;
  onSaved(): void;
}): ReactNode {
  const isSold = vehicle.status === 'sold';
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(saleFormSchema),
    defaultValues: {
      salePrice: formatNumber(vehicle.salePrice ?? vehicle.askingPrice),
      soldAt: formatDateInput(vehicle.soldAt ?? getBusinessDate(new Date())),
    },
  });
  const mutation = useMutation({
    mutationFn: (changes: UpdateVehicleRequest) => updateVehicle(vehicle.id, changes),
    onSettled: invalidateVehicleQueries,
    onError(error) {
      if (error instanceof ApiError && error.fields.soldAt)
        setError('soldAt', { message: error.fields.soldAt });
    },
    onSuccess() {
      showToast(t(isSold ? 'common.saved' : 'inventory.markedSold'));
      onSaved();
    },
  });

  return (
    <ScrollContent>
      <FormTextField
        control={control}
        name="salePrice"
        label={t('common.inReais', { label: t('fields.salePrice') })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="soldAt"
        label={t('fields.soldAt')}
        {...getDateFieldProps()}
      />
      <Button
        label={t(isSold ? 'common.save' : 'inventory.markSold')}
        isLoading={mutation.isPending}
        onPress={handleSubmit((sale) => mutation.mutate({ status: 'sold', ...sale }))}
      />
      {isSold && (
        <Button
          variant="text"
          label={t('inventory.undoSale')}
          onPress={() => mutation.mutate({ status: 'archived' })}
        />
      )}
    </ScrollContent>
  );
}

export async function openSaleSheet(vehicle: InventoryVehicle): Promise<boolean> {
  const isSaved = await openSheet<boolean>({
    title: formatVehicleTitle(vehicle),
    renderContent: (close) => <SaleSheet vehicle={vehicle} onSaved={() => close(true)} />,
  });
  return isSaved === true;
}
