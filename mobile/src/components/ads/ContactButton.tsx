import { formatPhone, type AdDetail } from '@tabelou/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { chooseOption } from '@/components/ui/prompts';
import { formatVehicleTitle } from '@/lib/vehicle-text';
import { openDialer, openWhatsApp } from '@/services/device/links';

export function ContactButton({ ad }: { ad: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const { mutate: contactSeller } = useMutation({
    async mutationFn(phone: string) {
      const detail = formatPhone(phone);
      const channel = await chooseOption(t('ad.contact'), [
        { value: 'whatsApp', label: t('ad.whatsApp'), icon: 'logo-whatsapp', detail },
        { value: 'call', label: t('ad.call'), icon: 'call', detail },
      ]);
      if (channel === 'call') await openDialer(phone);
      if (channel === 'whatsApp') {
        await openWhatsApp(
          phone,
          t('ad.contactMessage', { title: formatVehicleTitle(ad), url: ad.shareUrl }),
        );
      }
    },
  });
  const { contactPhone } = ad.seller;
  if (ad.status === 'sold') return <Notice tone="near" message={t('statuses.sold')} />;
  if (!contactPhone) return <Notice tone="near" message={t('ad.noPhone')} />;
  return (
    <Button
      icon="chatbubble-ellipses"
      label={t('ad.contact')}
      onPress={() => contactSeller(contactPhone)}
    />
  );
}
