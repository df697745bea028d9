import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and the test's PostgreSQL, as a network that can go silent without closing anything. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);
  const sockets = new Set<Socket>();
  let silent = false;

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', bytes => to.write(bytes)).on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (silent) from.pause();
  }

  const relay = createServer({ noDelay: true }, near => {
    const far = connect({ port: databasePort, host: '127.0.0.1', noDelay: true });
    forward(near, far);
    forward(far, near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = String((relay.address() as AddressInfo).port);

  return {
    url: url.href,
    setSilent(on: boolean) {
      silent = on;
      for (const socket of sockets) socket[on ? 'pause' : 'resume']();
    },
  };
}
