import { chooseOption } from '@/components/ui/prompts';
import type { Identity } from '@/services/app-services';

export const testIdentity: Identity = {
  async requestIdToken() {
    const idToken = await chooseOption('Test logins', [
      { value: 'dev:buyer', label: 'Buyer', detail: 'Has favorites', icon: 'heart' },
      {
        value: 'dev:seller',
        label: 'Private seller',
        detail: 'Free plan, two ads',
        icon: 'person',
      },
      {
        value: 'dev:dealer',
        label: 'Dealer',
        detail: 'Paid plan, with stock, sales and alerts',
        icon: 'storefront',
      },
      {
        value: 'dev:newcomer',
        label: 'Newcomer',
        detail: 'Starts at onboarding',
        icon: 'person-add',
      },
    ]);
    return idToken ?? null;
  },
};
