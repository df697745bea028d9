import { EventEmitter } from 'node:events';
import { ERROR_STATUS, type ErrorCode } from '../../domain/errors';

/** Gives an answer's JSON. An answer with an `error` code gets that code's status. */
export type Handler = (request: { body: any; query: URLSearchParams; params: string[] }) => any;

class FakeSocket extends EventEmitter {
  connected = true;
  active = true;
  readonly watched = new Set<string>();

  emit(event: string, { pollId }: any) {
    if (event === 'poll:watch') this.watched.add(pollId);
    else this.watched.delete(pollId);
    return true;
  }

  /** An event from the server. */
  receive(event: string, payload?: unknown) {
    super.emit(event, payload);
  }

  off() {
    return this.removeAllListeners();
  }

  disconnect() {
    this.watched.clear();
  }
}

/** What the app finds at the other end of XMLHttpRequest and Socket.IO. The browser tests use the real server. */
export const network = {
  routes: {} as Record<string, Handler>,
  requests: [] as { route: string; body: any }[],
  socket: new FakeSocket(),
  bodiesSentTo: (route: string) => network.requests.filter(sent => sent.route === route).map(sent => sent.body),
};

const mockConnect = () => (network.socket = new FakeSocket());
jest.mock('socket.io-client', () => ({ io: () => mockConnect() }));

async function answer(method: string, address: string, sent: unknown) {
  const [path, search] = address.replace(/^https?:\/\/[^/]+/, '').split('?');
  for (const [route, handler] of Object.entries(network.routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
    if (!match) continue;
    const body = typeof sent === 'string' ? JSON.parse(sent) : sent;
    network.requests.push({ route, body });
    return handler({ body, query: new URLSearchParams(search), params: match.slice(1) });
  }
  return { error: 'not_found', message: `No route for ${method} ${path}.` };
}

class FakeRequest {
  upload = {};
  status = 0;
  responseText = '';
  onload = () => {};
  private line: [method: string, address: string] = ['', ''];

  open(method: string, address: string) {
    this.line = [method, address];
  }

  setRequestHeader() {}

  getResponseHeader() {
    return null;
  }

  async send(body: unknown) {
    const json = await answer(...this.line, body);
    this.status = ERROR_STATUS[json.error as ErrorCode] ?? 200;
    this.responseText = JSON.stringify(json);
    this.onload();
  }
}

Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
