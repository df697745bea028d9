import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { request } from './request';

/**
 * Apple's script, as strict as Safari: its window opens only while a tap is being handled. A test sets
 * `window.blocksPopUps` to refuse every window.
 */
const APPLE_SCRIPT = `window.AppleID = { auth: {
  init(config) { this.nonce = config.nonce; },
  async signIn() {
    const isInTap = window.event?.isTrusted && /^(click|pointerup|touchend|keyup)$/.test(window.event.type);
    const popUp = isInTap && !window.blocksPopUps && window.open('', 'apple', 'popup');
    if (!popUp) throw { error: 'popup_blocked_by_browser' };
    const answer = await fetch('/appleauth/authorize?nonce=' + this.nonce);
    popUp.close();
    return answer.json();
  },
} };`;

/** The app has its first attempt ready once Apple's script has loaded, and each later one once its nonce is hashed. */
const COUNT_ATTEMPTS = `{
  const { dataset } = document.documentElement;
  const digest = crypto.subtle.digest.bind(crypto.subtle);
  dataset.attempts = 1;
  crypto.subtle.digest = (...input) => digest(...input).finally(() => dataset.attempts++);
}`;

/** Selects the page once the app has made this many attempts ready. A nonce that is still on its way does not count. */
export const readyWith = (attempts: number): string => `html[data-attempts="${attempts}"]`;

export interface AppleFront {
  url: string;
  close(): void;
}

/**
 * A loopback proxy that makes a local-mode server look like a production one, with a stand-in for Apple's script that
 * signs in as `name`. Apple's addresses are cut from the app and from its content policy, so nothing reaches Apple.
 */
export async function startAppleFront(serverUrl: string, name: string): Promise<AppleFront> {
  const { hostname, port } = new URL(serverUrl);
  const noncesByHash = new Map<string, string>();
  const sockets = new Set<Socket>();

  async function authorize(hash: string | null): Promise<string> {
    const body = { sub: name.toLowerCase(), nonce: noncesByHash.get(hash ?? '') };
    const apple = await request(serverUrl, 'POST /local/apple-token', { body });
    const authorization = { id_token: apple.identityToken, code: apple.authorizationCode };
    return JSON.stringify({ authorization, user: { name: { firstName: name } } });
  }

  function rewrite(text: string): string {
    return text
      .replace(/https:\/\/appleid\.(cdn-)?apple\.com/g, '')
      .replace('"mode":"local"', '"mode":"production"')
      .replaceAll(serverUrl, url);
  }

  async function serve(incoming: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { pathname, searchParams } = new URL(incoming.url ?? '', url);
    if (pathname === '/appleauth/authorize') return response.end(await authorize(searchParams.get('nonce')));
    if (pathname.startsWith('/appleauth/'))
      return response.setHeader('content-type', 'text/javascript').end(APPLE_SCRIPT + COUNT_ATTEMPTS);

    const headers = { ...incoming.headers, 'accept-encoding': 'identity' };
    const outgoing = incoming.pipe(forward({ hostname, port, method: incoming.method, path: incoming.url, headers }));
    const [answer] = (await once(outgoing, 'response')) as [IncomingMessage];
    const bytes = await buffer(answer);
    if (pathname === '/auth/nonce') {
      const { nonce } = JSON.parse(bytes.toString());
      noncesByHash.set(createHash('sha256').update(nonce).digest('hex'), nonce);
    }
    const { 'content-length': _length, ...kept } = answer.headers;
    const isText = /html|json|javascript/.test(kept['content-type'] ?? '');
    response.writeHead(answer.statusCode ?? 502, JSON.parse(rewrite(JSON.stringify(kept))));
    return response.end(isText ? rewrite(bytes.toString()) : bytes);
  }

  const proxy = createServer((incoming, response) => void serve(incoming, response).catch(() => response.destroy()));
  proxy.on('connection', socket => sockets.add(socket));
  proxy.on('upgrade', ({ url: path, headers }, socket) => {
    const server = connect(Number(port), hostname);
    const lines = Object.entries(headers).map(([header, value]) => `${header}: ${value}\r\n`);
    server.write(`GET ${path} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, server, socket, () => server.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url,
    close() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
