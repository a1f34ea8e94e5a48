export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
}

export interface PushSender {
  /** Rejects when the vendor does not accept the message. */
  send(message: PushMessage): Promise<void>;
}
