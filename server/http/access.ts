import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest, onRequestHookHandler } from 'fastify';
import type { Access } from '../../domain/wire/routes';
import { setupRequired, signedOut, type Sessions, type Viewer } from '../sessions/sessions';
import type { Bearer } from '../sessions/tokens';
import { LIMITS, type Rate } from '../core/limits';
import { tooManyRequests, userRate, type UserRate } from './userRate';

declare module 'fastify' {
  interface FastifyRequest {
    bearer: Bearer | null;
    viewer: Viewer | null;
  }
}

export interface RateLimits {
  byAddress(request: FastifyRequest): Promise<void>;
  byUser: UserRate;
}

export async function createRateLimits(app: FastifyInstance, limitAddresses: boolean): Promise<RateLimits> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit(LIMITS.perAddress);
  return {
    async byAddress(request) {
      if (!limitAddresses) return;
      const result = await count(request);
      if (!result.isAllowed && result.isExceeded) throw tooManyRequests(result.ttlInSeconds);
    },
    byUser: userRate(LIMITS.perUser),
  };
}

/** A forged token and a user past their rate are both refused before the database is asked. */
export function accessHooks(
  access: Access,
  sessions: Sessions,
  limits: RateLimits,
  rate?: Rate,
): onRequestHookHandler[] {
  if (access === 'probe') return [];
  if (access === 'anyone') return [limits.byAddress];
  const limitUser = rate ? userRate(rate) : limits.byUser;

  function identify(request: FastifyRequest): Bearer {
    request.bearer = sessions.readHeader(request.headers.authorization);
    if (!request.bearer) throw signedOut();
    limitUser(request.bearer.userId);
    return request.bearer;
  }

  if (access === 'voter') {
    return [
      (request, _reply, done) => {
        identify(request);
        done();
      },
    ];
  }
  return [
    async request => {
      if (access === 'optional' && request.headers.authorization === undefined) return limits.byAddress(request);
      request.viewer = await sessions.resume(identify(request));
      if (access === 'member' && !request.viewer.isSetUp) throw setupRequired();
    },
  ];
}
