import { paidPlanSchema } from '@tabelou/contract';
import { addPlanPeriod } from '@tabelou/server/services/plans/paid-plan';
import type { ReceiptVerifier } from '@tabelou/server/services/plans/receipt-verifier';

const RECEIPT_PATTERN = /^fake-receipt:(\w+):(\d{1,13}):([\w-]{1,64})$/;

/** Accepts FakeBilling's receipts: `fake-receipt:<plan>:<purchase time in ms>:<uuid>`. */
export const devReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, planName, purchaseTimeMs, purchaseId] = RECEIPT_PATTERN.exec(receipt) ?? [];
    const { data: plan } = paidPlanSchema.safeParse(planName);
    if (!plan || !purchaseId) return null;
    return { purchaseId, plan, expiresAt: addPlanPeriod(new Date(Number(purchaseTimeMs)), plan) };
  },
};
