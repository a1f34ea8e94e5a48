import type { PaidPlan } from '@tabelou/contract';
import { randomUUID } from 'expo-crypto';
import { chooseOption } from '@/components/ui/prompts';
import type { Billing } from '@/services/app-services';
import { showToast } from '@/stores/toast-store';

/** Asks the developer for each purchase's outcome. The dev server accepts its receipts. */
export class FakeBilling implements Billing {
  private lastReceipt: string | null = null;

  async getPlans(): ReturnType<Billing['getPlans']> {
    return [
      { id: 'monthly', price: 149.9 },
      { id: 'annual', price: 1499 },
    ];
  }

  async purchase(planId: PaidPlan): Promise<string | null> {
    const outcome = await chooseOption('FakeBilling', [
      { value: 'success', label: 'Complete the purchase', icon: 'checkmark' },
      { value: 'cancel', label: 'Cancel the purchase', icon: 'close' },
      { value: 'failure', label: 'Fail the purchase', icon: 'warning' },
    ]);
    if (outcome === 'failure') throw new Error(`FakeBilling failed the purchase of ${planId}.`);
    if (outcome !== 'success') return null;
    this.lastReceipt = `fake-receipt:${planId}:${Date.now()}:${randomUUID()}`;
    return this.lastReceipt;
  }

  async restore(): Promise<string | null> {
    return this.lastReceipt;
  }

  async manage(): Promise<void> {
    showToast("FakeBilling: a vendor opens the store's subscription page here.");
  }
}
