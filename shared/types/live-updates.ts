export const LIVE_EVENT_NAMES = ['plans.changed', 'sends.changed', 'content.changed'] as const;

export type LiveEventName = (typeof LIVE_EVENT_NAMES)[number];

export interface LiveConnectionOptions {
  /** Called before each connection attempt, so that a refreshed token is used. */
  getToken(): Promise<string | null>;
  onConnect(): void;
  /** Called when the server or the network ends the connection. */
  onDisconnect(): void;
  onEvent(name: LiveEventName): void;
}

/** Notifications from the server. They carry no data: each one only triggers a fetch. */
export interface LiveUpdates {
  /** Connects, and reconnects as needed. Returns the function that closes the connection. */
  connect(options: LiveConnectionOptions): () => void;
}
