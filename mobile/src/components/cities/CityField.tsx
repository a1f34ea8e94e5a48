import type { City } from '@tabelou/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { chooseFromList } from '@/components/ui/SearchableList';
import { SelectField } from '@/components/ui/SelectField';
import { useDeviceCity } from '@/hooks/useDeviceCity';
import type { CityChoice } from '@/lib/forms/fields';
import { formatCity } from '@/lib/vehicle-text';
import { searchCities } from '@/services/api/cities.api';

interface CityFieldProps {
  city: CityChoice | null;
  error?: string;
  placeholder?: string;
  onChange(city: CityChoice): void;
  onClear?(): void;
}

function chooseCity(): Promise<City | undefined> {
  return chooseFromList(t('fields.cityId'), {
    queryKey: ['cities'],
    fetchItems: searchCities,
    isSearchedRemotely: true,
    searchLabel: t('location.cityPlaceholder'),
    describeItem: ({ name, state }) => ({ label: formatCity(name, state) }),
  });
}

export function CityField({ city, ...selectProps }: CityFieldProps): ReactNode {
  const lookup = useDeviceCity(selectProps.onChange);
  return (
    <View>
      <SelectField
        label={t('fields.cityId')}
        value={city && formatCity(city.name, city.state)}
        onChoose={chooseCity}
        {...selectProps}
      />
      <Button
        variant="text"
        icon="locate"
        className="self-start"
        label={t('location.use')}
        isLoading={lookup.isPending}
        onPress={lookup.mutate}
      />
      {lookup.data === 'denied' && <Notice tone="near" message={t('location.denied')} />}
      {lookup.isError && <Notice tone="near" message={t('location.failed')} />}
    </View>
  );
}
