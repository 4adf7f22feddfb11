interface TapEmitter {
  emitTap(): void;
  subscribe(handler: () => void): () => void;
}

/** Buffers a tap that has no subscriber yet: on a cold start it precedes the first render. */
export function createTapEmitter(): TapEmitter {
  const handlers = new Set<() => void>();
  let hasBufferedTap = false;

  return {
    emitTap() {
      hasBufferedTap = handlers.size === 0;
      handlers.forEach((handler) => handler());
    },
    subscribe(handler) {
      handlers.add(handler);
      if (hasBufferedTap) {
        hasBufferedTap = false;
        handler();
      }
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
