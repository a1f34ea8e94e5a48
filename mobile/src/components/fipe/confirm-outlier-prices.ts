import { t } from 'i18next';
import { confirmAction } from '@/components/ui/prompts';

/** Asks the seller about `count` prices that are far below FIPE. Resolves to true for none. */
export async function confirmOutlierPrices(count: number): Promise<boolean> {
  if (count === 0) return true;
  return confirmAction({
    title: t('editor.outlierTitle'),
    message: t('editor.outlierMessage', { count }),
    confirmLabel: t('editor.outlierConfirm'),
  });
}
