import { BUYER_AUTH_ID, DEALER_AUTH_ID, SELLER_AUTH_ID } from '../sample-data/users';
import type { DevServer } from './start-dev-server';

export function formatAddresses({
  apiUrl,
  dealerSiteUrl,
  fipeProvider,
  certificate,
}: DevServer): string {
  return [
    `API             ${apiUrl}`,
    `Dealer site     ${dealerSiteUrl}`,
    `FIPE provider   ${fipeProvider.controlUrl}`,
    `CA certificate  ${certificate.caFile}`,
    `Test logins     ${[BUYER_AUTH_ID, SELLER_AUTH_ID, DEALER_AUTH_ID].join(', ')}`,
  ].join('\n');
}
