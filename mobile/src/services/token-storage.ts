import { useSessionStore } from '@/stores/session-store';
import { getAppServices } from './app-services';

const TOKEN_KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return getAppServices().secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return getAppServices().secureStorage.setItem(TOKEN_KEY, token);
}

export function clearToken(): Promise<void> {
  useSessionStore.setState({ token: null });
  return getAppServices().secureStorage.removeItem(TOKEN_KEY);
}
