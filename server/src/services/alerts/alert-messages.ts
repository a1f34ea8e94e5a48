import type { AdSummary, Alert } from '@tabelou/contract';
import { formatVehicleTitle } from '../vehicles/vehicle-title';
import type { PushMessage } from './push-sender';

const OUTLIER_WARNING = ' Preço muito abaixo do mercado: confirme o valor antes de negociar.';

export type AlertCounts = Record<Alert['kind'], number>;

export function formatIdleMessage(ad: AdSummary, daysInStock: number): string {
  return `${formatVehicleTitle(ad)} está há ${daysInStock} dias no estoque.`;
}

export function formatOpportunityMessage(ad: AdSummary): string {
  const subject = `${formatVehicleTitle(ad)} em ${ad.city}/${ad.state}`;
  const { differencePercent = 0, isPriceOutlier } = ad.priceComparison ?? {};
  // A new FIPE table changes the badge before repricing reaches the stored difference.
  if (differencePercent >= 0) return `${subject} teve o valor FIPE atualizado.`;
  return `${subject} está ${-differencePercent}% abaixo da FIPE.${isPriceOutlier ? OUTLIER_WARNING : ''}`;
}

export function buildPushMessage(
  pushToken: string,
  { idle, opportunity }: AlertCounts,
): PushMessage {
  const parts = [
    idle > 0 && `${idle} ${idle === 1 ? 'veículo parado' : 'veículos parados'} no estoque`,
    opportunity > 0 &&
      `${opportunity} ${opportunity === 1 ? 'oportunidade' : 'oportunidades'} abaixo da FIPE`,
  ];
  const title = idle + opportunity === 1 ? 'Novo alerta' : 'Novos alertas';
  return { pushToken, title, body: `${parts.filter(Boolean).join(' e ')}.` };
}
