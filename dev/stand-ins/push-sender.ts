import type { PushMessage, PushSender } from '@tabelou/server/services/alerts/push-sender';

/** Records each message in `sentMessages` instead of delivering it. */
export function createFakePushSender(): PushSender & { sentMessages: PushMessage[] } {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    async send(message) {
      sentMessages.push(message);
    },
  };
}
