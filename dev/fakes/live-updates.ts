import type {
  LiveConnectionOptions,
  LiveEventName,
  LiveUpdates,
} from '@/shared/types/live-updates';

export interface FakeLiveUpdates extends LiveUpdates {
  readonly openConnections: ReadonlySet<LiveConnectionOptions>;
  /** Delivers an event to every open connection. */
  emit(name: LiveEventName): void;
}

export function createFakeLiveUpdates(): FakeLiveUpdates {
  const openConnections = new Set<LiveConnectionOptions>();

  return {
    openConnections,
    emit: (name) => openConnections.forEach((connection) => connection.onEvent(name)),
    connect(options) {
      openConnections.add(options);
      return () => openConnections.delete(options);
    },
  };
}
