export { RootLayout as default } from '@/components/layout/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
