import type { Server } from 'node:http';
import { Server as NetServer, type Socket } from 'node:net';
import type { Logger } from 'pino';
import { SECOND } from '../core/clock';

const LINGER_MS = 500;
const GRACE_MS = 10 * SECOND;

/**
 * Returns a stop that loses no request. Node's own close drops an idle connection whose next request is
 * already on its way, and then waits on those that were never used, or whose phone has gone silent.
 */
export function drainable(server: Server, log: Pick<Logger, 'warn'>): () => Promise<void> {
  const connections = new Set<Socket>();
  const webSockets = new WeakSet<object>();
  server.on('connection', connection => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  server.on('upgrade', (_request, connection) => webSockets.add(connection));

  function dropIdle(): void {
    server.closeIdleConnections();
    for (const connection of connections) {
      if (connection.bytesRead === 0 || webSockets.has(connection)) connection.destroy();
    }
  }

  function cutOff(): void {
    log.warn({ connections: connections.size }, 'Cutting off requests that did not finish');
    for (const connection of connections) connection.destroy();
  }

  return async () => {
    server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
    const timers = [setInterval(dropIdle, LINGER_MS), setTimeout(cutOff, GRACE_MS)];
    await new Promise(resolve => NetServer.prototype.close.call(server, resolve));
    timers.forEach(clearTimeout);
  };
}
