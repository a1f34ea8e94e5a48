import { registerRootComponent } from 'expo';
import { createAppRoot } from '@/create-app-root';
import { createDeviceServices } from '@/services/device/create-device-services';
import { startCrashReporting } from '@/services/device/crash-reporting';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(createAppRoot(createDeviceServices()));
