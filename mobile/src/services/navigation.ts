import { router } from 'expo-router';

/** A screen opened by a link has no history, so it falls back to Search. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Plans with the explanation that the free plan does not cover what the user tried. */
export function openPlans(): void {
  router.navigate({ pathname: '/plans', params: { reason: 'limit' } });
}

export function openAd(id: string): void {
  router.push({ pathname: '/ad/[id]', params: { id } });
}

export function openVehicleEditor(id: string): void {
  router.push({ pathname: '/vehicle/[id]', params: { id } });
}
