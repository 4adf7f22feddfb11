import type { LiveEventName, LiveUpdates } from '@/shared/types/live-updates';

import type { Switches } from './adapter';
import type { Account } from './state';

interface Socket {
  handlers: Parameters<LiveUpdates['connect']>[0];
  switches: Switches;
  /** Null while disconnected. */
  account: Account | null;
}

interface SocketServer {
  createLiveUpdates(switches: Switches): LiveUpdates;
  emitEvent(name: LiveEventName, account?: Account): void;
  /** Connects or disconnects each socket to match its token and its offline switch. */
  refreshConnections(): void;
}

/** `findAccount` returns null for a token that the API would refuse. */
export function createSocketServer(findAccount: (token: string) => Account | null): SocketServer {
  const sockets = new Set<Socket>();

  async function refreshConnection(socket: Socket): Promise<void> {
    const token = await socket.handlers.getToken();
    if (!sockets.has(socket)) return;
    const wasConnected = socket.account !== null;
    socket.account = token === null || socket.switches.isOffline ? null : findAccount(token);
    if (socket.account && !wasConnected) socket.handlers.onConnect();
    if (!socket.account && wasConnected) socket.handlers.onDisconnect();
  }

  return {
    createLiveUpdates: (switches) => ({
      connect(handlers) {
        const socket = { handlers, switches, account: null };
        sockets.add(socket);
        void refreshConnection(socket);
        return () => void sockets.delete(socket);
      },
    }),
    emitEvent(name, account) {
      for (const socket of sockets) {
        const isRecipient = account ? socket.account === account : socket.account !== null;
        if (!isRecipient || socket.switches.isOffline) continue;
        // Deferred, so that a handler runs after the request that caused the event.
        void Promise.resolve().then(() => sockets.has(socket) && socket.handlers.onEvent(name));
      }
    },
    refreshConnections: () => sockets.forEach((socket) => void refreshConnection(socket)),
  };
}
