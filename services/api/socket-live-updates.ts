import { io } from 'socket.io-client';

import { LIVE_EVENT_NAMES, type LiveUpdates } from '@/shared/types/live-updates';

const REFUSED_RETRY_DELAY_MS = 30_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

/** The Socket.IO client, for both phones and browsers. */
export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    connect(options) {
      // Socket.IO would read a path in the URL as a namespace.
      const { origin, pathname } = new URL(apiUrl);
      const socket = io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: (sendAuth) => void options.getToken().then((token) => sendAuth({ token })),
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO reconnects by itself after a network failure, but not after the server refuses
      // or closes the connection, which also happens while the server's database is down.
      function retryIfRefused(): void {
        if (socket.active) return;
        retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
      }

      socket.on('connect', () => options.onConnect());
      socket.on('connect_error', retryIfRefused);
      socket.on('disconnect', () => {
        retryIfRefused();
        options.onDisconnect();
      });
      LIVE_EVENT_NAMES.forEach((name) => socket.on(name, () => options.onEvent(name)));

      return () => {
        clearTimeout(retryTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
