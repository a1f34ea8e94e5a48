import './global.css';
import './i18n';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { routeContext } from './route-context';
import { setAppServices, type AppServices } from './services/app-services';
import { restoreSession } from './services/session';

/** Builds the root component on the services that an entry point passes in. */
export function createAppRoot(services: AppServices): ComponentType {
  setAppServices(services);
  void preventAutoHideAsync();
  void restoreSession();
  return function AppRoot(): ReactNode {
    return <ExpoRoot context={routeContext} />;
  };
}
