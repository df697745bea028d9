import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Access } from '../../domain/wire/routes';
import { setupRequired, signedOut, type Sessions, type Viewer } from '../accounts/sessions';
import type { Bearer } from '../accounts/tokens';
import { LIMITS, type Rate } from './limits';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    bearer: Bearer | null;
    viewer: Viewer | null;
  }
}

type Hook = (request: FastifyRequest) => Promise<void>;

export interface RateLimits {
  byAddress: Hook;
  byUser: Hook;
  ownRate(rate: Rate): Hook;
}

const USERS_REMEMBERED = 20_000;

export async function createRateLimits(app: FastifyInstance, limitAddresses: boolean): Promise<RateLimits> {
  await app.register(rateLimit, { global: false, cache: USERS_REMEMBERED });

  function limit(options: Parameters<FastifyInstance['createRateLimit']>[0]): Hook {
    const count = app.createRateLimit(options);
    return async request => {
      const result = await count(request);
      if (result.isAllowed || !result.isExceeded) return;
      throw new Refusal('rate_limited', `Too many requests. Try again in ${result.ttlInSeconds} seconds.`, {
        retryAfterSeconds: result.ttlInSeconds,
      });
    };
  }

  const ownRate = (rate: Rate): Hook => limit({ ...rate, keyGenerator: request => request.bearer?.userId ?? '' });
  return {
    byAddress: limitAddresses ? limit(LIMITS.perAddress) : async () => {},
    byUser: ownRate(LIMITS.perUser),
    ownRate,
  };
}

/** A forged token and a user past their rate are both refused before the database is asked. */
export function accessHooks(access: Access, sessions: Sessions, limits: RateLimits, rate?: Rate): Hook[] {
  if (access === 'probe') return [];
  if (access === 'anyone') return [limits.byAddress];
  const limitUser = rate ? limits.ownRate(rate) : limits.byUser;

  return [
    async request => {
      const { authorization } = request.headers;
      if (access === 'optional' && authorization === undefined) return limits.byAddress(request);
      request.bearer = sessions.readHeader(authorization);
      if (!request.bearer) throw signedOut();
      await limitUser(request);
      if (access === 'voter') return;
      request.viewer = await sessions.resume(request.bearer);
      if (access === 'member' && !request.viewer.isSetUp) throw setupRequired();
    },
  ];
}
