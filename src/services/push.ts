export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  register(): Promise<void>;
  /** Returns the call that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
