import { SIGN_IN_REDIRECT_PATH } from '@/constants/links';

/** Google's redirect belongs to expo-auth-session; the router stays on Sign-in. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${SIGN_IN_REDIRECT_PATH}`) ? null : path;
}
