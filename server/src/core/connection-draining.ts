import type { Server } from 'node:https';
import type { TLSSocket } from 'node:tls';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 250;

/**
 * Returns a function that awaits `closing`, the server's close, and meanwhile ends each connection
 * that has no request. Node alone waits for those that become idle later or were never used.
 */
export function createConnectionDrainer(
  server: Server,
): (closing: Promise<unknown>) => Promise<void> {
  const sockets = new Set<TLSSocket>();
  server.on('secureConnection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async (closing) => {
    const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    try {
      await closing;
    } finally {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    }
  };
}
