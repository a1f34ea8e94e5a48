import * as Linking from 'expo-linking';
import { isHttpsUrl } from '@/lib/urls';

export async function openExternalLink(url: string): Promise<void> {
  if (!isHttpsUrl(url) && !url.startsWith('mailto:')) {
    throw new Error('openExternalLink refuses a url that is not HTTPS or mailto.');
  }
  await Linking.openURL(url);
}

export async function openDialer(e164Phone: string): Promise<void> {
  await Linking.openURL(`tel:${e164Phone}`);
}

export function openWhatsApp(e164Phone: string, message: string): Promise<void> {
  return openExternalLink(
    `https://wa.me/${e164Phone.slice(1)}?text=${encodeURIComponent(message)}`,
  );
}

export function openSystemSettings(): void {
  void Linking.openSettings();
}
