import type { Report } from '@tabelou/contract';
import { escape as escapeHtml } from 'html-escaper';
import i18next, { t } from 'i18next';
import { PALETTES } from '@/constants/theme';
import { formatDate, formatMoney } from '@/i18n/format';

const { foreground, muted, brand, border, card } = PALETTES.light;
const STYLES = `
  @page { size: A4; margin: 14mm; }
  body { font: 11pt -apple-system, Roboto, Helvetica, sans-serif; color: ${foreground}; overflow-wrap: anywhere; }
  h1 { color: ${brand}; font-size: 20pt; margin: 0; }
  h2 { font-size: 13pt; margin: 20pt 0 4pt; break-after: avoid; }
  p { color: ${muted}; margin: 3pt 0 8pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th { background: ${card}; -webkit-print-color-adjust: exact; }
  th, td { padding: 5pt 8pt; border-bottom: 1px solid ${border}; text-align: right; white-space: nowrap; }
  th:first-child, td:first-child { width: 50%; text-align: left; white-space: normal; }`;

function buildElement(tagName: string, text: string | number): string {
  return `<${tagName}>${escapeHtml(String(text))}</${tagName}>`;
}

function buildTable(headers: string[], rows: (string | number)[][]): string {
  const buildRow = (tagName: string, cells: (string | number)[]): string =>
    `<tr>${cells.map((cell) => buildElement(tagName, cell)).join('')}</tr>`;
  return `<table><thead>${buildRow('th', headers)}</thead><tbody>${rows.map((cells) => buildRow('td', cells)).join('')}</tbody></table>`;
}

export function formatPeriod({ from, to }: Pick<Report, 'from' | 'to'>): string {
  return t('reports.range', { from: formatDate(from), to: formatDate(to) });
}

export function formatIdleCost({ cost, isCostMissing }: Report['idleVehicles'][number]): string {
  return isCostMissing && cost === 0 ? t('reports.missingCost') : formatMoney(cost);
}

/** The printable form of the report on screen. Every text passes through `buildElement`. */
export function buildReportHtml(report: Report, sellerName: string): string {
  const salesHeaders = [t('reports.soldCount'), t('reports.profit')];
  const body = [
    buildElement('h1', `${t('common.appName')} · ${t('reports.documentTitle')}`),
    buildElement('p', `${sellerName} · ${formatPeriod(report)}`),
    buildTable(
      [t('reports.totalProfit'), formatMoney(report.totalProfit)],
      [
        [t('reports.soldCount'), report.soldCount],
        [t('reports.missingCost'), report.missingCostCount],
        [t('dashboard.idleCapital'), formatMoney(report.idleCapital)],
      ],
    ),
    buildElement('h2', t('reports.byBrand')),
    buildTable(
      [t('fields.brand'), ...salesHeaders],
      report.profitByBrand.map(({ brand: brandName, soldCount, profit }) => [
        brandName || t('reports.noBrand'),
        soldCount,
        formatMoney(profit),
      ]),
    ),
    buildElement('h2', t('reports.weekly')),
    buildTable(
      [t('reports.week'), ...salesHeaders],
      report.weeklyProfit.map(({ startDate, soldCount, profit }) => [
        t('reports.weekOf', { date: formatDate(startDate) }),
        soldCount,
        formatMoney(profit),
      ]),
    ),
    buildElement('h2', t('dashboard.idleCapital')),
    buildElement('p', t('reports.idleHint', { days: report.idleDays })),
    buildTable(
      [t('editor.vehicle'), t('reports.daysInStock'), t('bulkEntry.columns.purchaseCost')],
      report.idleVehicles.map((vehicle) => [
        vehicle.title,
        vehicle.daysInStock,
        formatIdleCost(vehicle),
      ]),
    ),
  ];
  return `<!doctype html><html lang="${i18next.language}"><head><meta charset="utf-8">${buildElement('title', t('reports.documentTitle'))}<style>${STYLES}</style></head><body>${body.join('')}</body></html>`;
}
