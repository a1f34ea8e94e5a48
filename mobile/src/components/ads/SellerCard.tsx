import type { AdDetail } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { formatDate } from '@/i18n/format';
import { formatCity } from '@/lib/vehicle-text';
import { getAppServices } from '@/services/app-services';
import { openExternalLink } from '@/services/device/links';

export function SellerCard({ ad }: { ad: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const { CityMap } = getAppServices();
  const { displayName, storeName, storeWebsite } = ad.seller;
  const city = formatCity(ad.city, ad.state);
  return (
    <Card className="p-0">
      <View className="items-start gap-0.5 p-4">
        <AppText variant="strong" className="max-w-full">
          {storeName ?? displayName}
        </AppText>
        <AppText
          variant="detail"
          color="muted"
        >{`${t(storeName ? 'ad.store' : 'ad.privateSeller')} · ${city}`}</AppText>
        <AppText variant="detail" color="muted">
          {t('ad.publishedAt', { date: formatDate(ad.publishedAt) })}
        </AppText>
        {storeWebsite ? (
          <Button
            variant="text"
            icon="open-outline"
            className="-mb-2 -ml-2"
            label={t('ad.website')}
            onPress={() => openExternalLink(storeWebsite)}
          />
        ) : null}
      </View>
      {CityMap && (
        <View
          accessible
          role="img"
          aria-label={t('ad.map', { city })}
          className="pointer-events-none h-44"
        >
          <CityMap lat={ad.lat} lng={ad.lng} label={city} />
        </View>
      )}
    </Card>
  );
}
