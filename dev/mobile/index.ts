import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createAppRoot } from '@/create-app-root';
import { createDeviceServices } from '@/services/device/create-device-services';
import { FakeBilling } from './stand-ins/fake-billing';
import { emitTestAlert, fakePush } from './stand-ins/fake-push';
import { testIdentity } from './stand-ins/test-identity';

void registerDevMenuItems([{ name: 'Emit test alert', callback: emitTestAlert }]);
registerRootComponent(
  createAppRoot({
    ...createDeviceServices(),
    identity: testIdentity,
    billing: new FakeBilling(),
    push: fakePush,
  }),
);
