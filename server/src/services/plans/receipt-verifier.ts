import type { PaidPlan } from '@tabelou/contract';

interface Purchase {
  /** The vendor's id of the subscription, which its renewals share. */
  purchaseId: string;
  plan: PaidPlan;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Returns null for a receipt that the billing vendor did not issue. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}
