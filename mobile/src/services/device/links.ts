import * as Linking from 'expo-linking';
import { isHttpsUrl } from '@/lib/urls';

export async function openWebLink(url: string): Promise<void> {
  if (!isHttpsUrl(url)) throw new Error('openWebLink refuses a url that is not HTTPS.');
  await Linking.openURL(url);
}

export async function openDialer(e164Phone: string): Promise<void> {
  await Linking.openURL(`tel:${e164Phone}`);
}

export function openWhatsApp(e164Phone: string, message: string): Promise<void> {
  return openWebLink(`https://wa.me/${e164Phone.slice(1)}?text=${encodeURIComponent(message)}`);
}

export function openSystemSettings(): void {
  void Linking.openSettings();
}
