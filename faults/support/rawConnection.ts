import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';

/** A connection that sends only what the test writes, and answers nothing by itself. */
export async function rawConnection(server: { url: string }, ...requestLines: string[]) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', bytes => (received += bytes));
  await once(socket, 'connect');
  if (requestLines.length > 0) socket.write([...requestLines, 'Host: 127.0.0.1', '', ''].join('\r\n'));
  return Object.assign(socket, { received: () => received });
}
