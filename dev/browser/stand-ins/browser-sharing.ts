import type { Sharing } from '@/services/app-services';
import { showToast } from '@/stores/toast-store';

/** The clipboard and the print dialog stand in for the share sheet. */
export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard');
  },
  async sharePdf(html, fileName) {
    const printWindow = window.open();
    if (!printWindow) throw new Error('The browser blocked the print window.');
    printWindow.document.write(html);
    printWindow.document.close();
    printWindow.document.title = fileName;
    printWindow.print();
  },
};
