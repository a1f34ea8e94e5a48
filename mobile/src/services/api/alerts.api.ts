import type { Alert, AlertSettings, Page } from '@tabelou/contract';
import { sendRequest } from './client';

export function fetchAlerts(cursor?: string): Promise<Page<Alert>> {
  return sendRequest('GET', '/alerts', { params: { cursor } });
}

export function dismissAlert(id: string): Promise<void> {
  return sendRequest('PATCH', `/alerts/${id}`, { data: { state: 'dismissed' } });
}

export function fetchAlertSettings(): Promise<AlertSettings> {
  return sendRequest('GET', '/alert-settings');
}

export function saveAlertSettings(data: AlertSettings): Promise<AlertSettings> {
  return sendRequest('PUT', '/alert-settings', { data });
}
