import type { PlanOptions, SignInResponse, UpdateProfileRequest, User } from '@tabelou/contract';
import { sendRequest } from './client';

export function createSession(idToken: string): Promise<SignInResponse> {
  return sendRequest('POST', '/auth/google', { data: { idToken } });
}

export function revokeSession(): Promise<void> {
  return sendRequest('POST', '/auth/sign-out', { data: {} });
}

export function fetchProfile(): Promise<User> {
  return sendRequest('GET', '/me');
}

export function updateProfile(data: UpdateProfileRequest): Promise<User> {
  return sendRequest('PATCH', '/me', { data });
}

export function deleteAccount(): Promise<void> {
  return sendRequest('DELETE', '/me', { timeout: 60_000 });
}

export function savePushToken(pushToken: string): Promise<void> {
  return sendRequest('PUT', '/me/push-token', { data: { pushToken } });
}

export function fetchPlanOptions(): Promise<PlanOptions> {
  return sendRequest('GET', '/plan');
}

export function submitReceipt(receipt: string): Promise<User> {
  return sendRequest('POST', '/plan/receipt', { data: { receipt } });
}
