import { randomUUID } from 'expo-crypto';
import type { Push } from '@/services/app-services';

const handlers = new Set<(message: string) => void>();

export const fakePush: Push = {
  register: async () => `fake-push:${randomUUID()}`,
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

export function emitTestAlert(): void {
  for (const handler of handlers) handler('Alerta de teste: 1 veículo parado no seu estoque.');
}
