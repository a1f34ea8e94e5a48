import { vehicleTypeSchema, type VehicleType } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface TypeFilterProps {
  value: VehicleType | undefined;
  onChange(type: VehicleType | undefined): void;
}

export function TypeFilter(props: TypeFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...vehicleTypeSchema.options].map((value) => ({
    value,
    label: t(`search.types.${value ?? 'all'}`),
  }));
  return <SegmentedControl label={t('fields.type')} options={options} {...props} />;
}
