import { LRUCache } from 'lru-cache';
import { SECOND } from '../core/clock';
import type { Rate } from '../core/limits';
import { Refusal } from '../core/refusal';

const USERS_REMEMBERED = 20_000;

export function tooManyRequests(retryAfterSeconds: number): Refusal {
  return new Refusal('rate_limited', `Too many requests. Try again in ${retryAfterSeconds} seconds.`, {
    retryAfterSeconds,
  });
}

/** Counts a user's request, and refuses one past the rate. */
export type UserRate = (userId: string) => void;

// @fastify/rate-limit counts in the same way, but its promises took a tenth of a vote's time in this process.
export function userRate({ max, timeWindow }: Rate): UserRate {
  const windows = new LRUCache<string, { requests: number; endsAt: number }>({ max: USERS_REMEMBERED });
  return userId => {
    const now = performance.now();
    const window = windows.get(userId);
    if (!window || window.endsAt <= now) windows.set(userId, { requests: 1, endsAt: now + timeWindow });
    else if (++window.requests > max) throw tooManyRequests(Math.ceil((window.endsAt - now) / SECOND));
  };
}
