import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { listenFailure } from '../core/startupError';

/** Holds a loopback port during start-up, so that a clash shows at once and port 0 has its number early. */
export async function reservePort(wanted: number): Promise<{ port: number; release(): Promise<void> }> {
  const holder = createServer(socket => socket.destroy()).listen(wanted, '127.0.0.1');
  await once(holder, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw listenFailure(error, '127.0.0.1', wanted);
  });
  return {
    port: (holder.address() as AddressInfo).port,
    release: () => new Promise(resolve => holder.close(() => resolve())),
  };
}
