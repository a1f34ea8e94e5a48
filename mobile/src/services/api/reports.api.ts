import type { Dashboard, Report, ReportPeriod } from '@tabelou/contract';
import { sendRequest } from './client';

export function fetchDashboard(): Promise<Dashboard> {
  return sendRequest('GET', '/dashboard');
}

export function fetchReport(params: ReportPeriod): Promise<Report> {
  return sendRequest('GET', '/reports', { params });
}
