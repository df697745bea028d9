import type { FastifyInstance, InjectOptions } from 'fastify';
import type { ErrorCode } from '../../../domain/errors';
import type { Answer, RouteName } from '../../../domain/wire/routes';
import { Refusal } from '../../core/refusal';

interface Parts {
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

/** Calls this server's own API, so that samples obey every rule that people do. A refusal is thrown. */
export type LocalApi = <R extends RouteName | `POST /local/${string}`>(
  route: R,
  parts?: Parts,
) => Promise<R extends RouteName ? Answer<R> : Record<string, string>>;

export function localApi(app: FastifyInstance, sessionToken?: string): LocalApi {
  return async (route, { id = '', query, body } = {}) => {
    const [method, url] = route.replace(':id', id).split(' ') as [InjectOptions['method'], string];
    const headers = {
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
      ...(Buffer.isBuffer(body) && { 'content-type': 'image/jpeg' }),
    };
    const response = await app.inject({ method, url, query, body, headers });
    if (response.statusCode < 300) return response.json();
    const { error, message } = response.json<{ error: ErrorCode; message: string }>();
    throw new Refusal(error, message);
  };
}

/** For `catch`: turns the named refusals into null. */
export function tolerate(...codes: ErrorCode[]): (error: unknown) => null {
  return error => {
    if (error instanceof Refusal && codes.includes(error.code)) return null;
    throw error;
  };
}
