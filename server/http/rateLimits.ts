import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { HOUR, SECOND } from '../core/clock';
import { LIMITS, type Rate } from '../core/limits';
import { Refusal } from '../core/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that each visitor calls many times, in place of the usual number. */
    mostPerAddress?: number;
  }
}

const USERS_REMEMBERED = 5000;

/** Counts a user's request, and refuses one past the rate. */
export type UserRate = (userId: string) => void;

export interface RateLimits {
  byAddress(request: FastifyRequest): Promise<void>;
  byUser: UserRate;
}

function tooManyRequests(retryAfterSeconds: number): Refusal {
  const wait = retryAfterSeconds === 1 ? 'a second' : `${retryAfterSeconds} seconds`;
  return new Refusal('rate_limited', `Too many requests. Try again in ${wait}.`, { retryAfterSeconds });
}

// @fastify/rate-limit counts in the same way, but its promises take a tenth of a vote's time in this process. That
// stores up to 7% fewer votes, which would put them over 10% behind 1.0.0's.
export function userRate({ max, timeWindow }: Rate): UserRate {
  const windows = new LRUCache<string, { requests: number; endsAt: number }>({ max: USERS_REMEMBERED });
  return userId => {
    const now = performance.now();
    const window = windows.get(userId);
    if (!window || window.endsAt <= now) windows.set(userId, { requests: 1, endsAt: now + timeWindow });
    else if (++window.requests > max) throw tooManyRequests(Math.ceil((window.endsAt - now) / SECOND));
  };
}

/** Anyone can send the header, so the line is rare, and leaves it to the operator to know their own proxy. */
function unlistedProxyWarning(app: FastifyInstance): (request: FastifyRequest) => void {
  let warnedAt = -Infinity;
  return ({ headers, ip }) => {
    const visitor = headers['x-forwarded-for']?.toString().split(',')[0]?.trim();
    if (!visitor || visitor === ip || performance.now() - warnedAt < HOUR) return;
    warnedAt = performance.now();
    const address = normalizeIP(ip, 128);
    app.log.warn(
      `Requests are being forwarded by ${address}, which is not in TRUSTED_PROXIES, so all its visitors share ` +
        `one address limit. If that is your proxy, add ${address} to TRUSTED_PROXIES.`,
    );
  };
}

export async function createRateLimits(app: FastifyInstance, limitAddresses: boolean): Promise<RateLimits> {
  await app.register(rateLimit, { global: false });
  // A school or a carrier has thousands of people behind one address. Each route counts apart, so that all their
  // pages and pictures cannot use up their sign-ins.
  const countAddress = app.createRateLimit({
    timeWindow: LIMITS.perAddress.timeWindow,
    max: ({ routeOptions }) => routeOptions.config.mostPerAddress ?? LIMITS.perAddress.max,
    keyGenerator: ({ ip, routeOptions }) => `${normalizeIP(ip)} ${routeOptions.url}`,
  });
  const warnOfUnlistedProxy = unlistedProxyWarning(app);

  return {
    async byAddress(request) {
      if (!limitAddresses) return;
      warnOfUnlistedProxy(request);
      const result = await countAddress(request);
      if (!result.isAllowed && result.isExceeded) throw tooManyRequests(result.ttlInSeconds);
    },
    byUser: userRate(LIMITS.perUser),
  };
}
