import { addCalendarDays, type ReportPeriod } from '@tabelou/contract';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'last90Days', 'thisYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getPresetPeriod(preset: PeriodPreset, today: string): ReportPeriod {
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  return {
    thisMonth: { from: getMonthStart(today), to: today },
    lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    last90Days: { from: addCalendarDays(today, -89), to: today },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  }[preset];
}
