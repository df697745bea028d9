import type { ErrorBody } from '../../../domain/wire/common';
import type { Answer, RouteName, Sent } from '../../../domain/wire/routes';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import type { PhotoBody } from '../platform/photos/types';
import { clock } from './clock';
import { ApiError } from './errors';
import { send, type HttpAnswer } from './transport';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 90_000;

/** Set by the session store. */
export const credentials = { token: null as string | null, onRefused: (): void => {} };

type Part = 'params' | 'query' | 'headers' | 'body';
type Parts<R extends RouteName> = { [P in Part as Sent<R, P> extends undefined ? never : P]: Sent<R, P> };
type Arguments<R extends RouteName> = keyof Parts<R> extends never ? [] : [Parts<R>];

interface Call {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  upload?: { jpeg: PhotoBody; onProgress?: (fraction: number) => void };
}

function urlOf(path: string, { params = {}, query = {} }: Call): string {
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return `${SERVER_ADDRESS}${filled}${search && `?${search}`}`;
}

function read({ status, text }: HttpAnswer): unknown {
  const unreadable = new ApiError({ error: 'unavailable', message: "Quick Poll isn't answering. Try again shortly." });
  let body: Partial<ErrorBody> | null;
  try {
    body = JSON.parse(text);
  } catch {
    // A proxy or a Wi-Fi sign-in page answered in the server's place.
    throw unreadable;
  }
  if (status < 300) return body;
  throw body?.error && body.message ? new ApiError(body as ErrorBody) : unreadable;
}

/**
 * A call that outlives its sign-in never settles. That keeps a previous account's answers
 * and errors out of every store, without a check after each `await`.
 */
export function call(route: string, request: Call = {}): Promise<unknown> {
  const [method = '', path = ''] = route.split(' ');
  const { token } = credentials;
  const { upload, body } = request;
  const headers = { ...request.headers };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (upload || body) headers['Content-Type'] = upload ? 'image/jpeg' : 'application/json';

  const sentAt = Date.now();
  const answered = send({
    method,
    url: urlOf(path, request),
    headers,
    body: upload?.jpeg ?? JSON.stringify(body),
    timeoutMs: upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onProgress: upload?.onProgress,
  }).then(answer => {
    if (answer.serverTime) clock.sync(answer.serverTime, sentAt, Date.now());
    if (answer.status === 401 && token && token === credentials.token) credentials.onRefused();
    return read(answer);
  });
  return answered.finally(() => (token && token !== credentials.token ? new Promise(() => {}) : undefined));
}

export function api<R extends RouteName>(route: R, ...[parts]: Arguments<R>): Promise<Answer<R>> {
  return call(route, parts as Call | undefined) as Promise<Answer<R>>;
}
