import type { ErrorCode } from '../../../domain/errors';
import type { ErrorBody } from '../../../domain/wire/common';

/**
 * The server's codes, and the app's own:
 * - `network` and `timeout`: no answer came, so the server may or may not have acted.
 * - `unconfirmed`: that is still being found out. `lost`: it was found out, and the server had not acted.
 * - `cancelled`: the user stopped the request, or replaced it with another.
 */
export type FailureCode = ErrorCode | 'network' | 'timeout' | 'unconfirmed' | 'lost' | 'cancelled';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly resetsAt: string | undefined;
  readonly reason: ErrorBody['reason'];
  /** How long `Retry-After` asked the app to stay away. */
  readonly retryAfterMs: number;

  constructor(body: Omit<ErrorBody, 'error'> & { error: FailureCode }, retryAfterMs = 0) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.error;
    this.field = body.field;
    this.resetsAt = body.resetsAt;
    this.reason = body.reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export const unreachable = (): ApiError =>
  new ApiError({ error: 'network', message: "Can't reach Quick Poll. Check your connection." });

export const cancelled = (): ApiError => new ApiError({ error: 'cancelled', message: 'Cancelled.' });

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the request may have been carried out all the same. */
export function leavesDoubt(error: unknown): boolean {
  return hasCode(error, 'network', 'timeout', 'unavailable', 'internal');
}

/** True when trying again later may work, false when the server has given its verdict. */
export function isTransient(error: unknown): boolean {
  return leavesDoubt(error) || hasCode(error, 'rate_limited');
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

const LONGEST_BACKOFF_MS = 30_000;

/** About half a second after the first failure, and twice as long after each. Chance keeps a crowd of apps apart. */
export function backoffMs(earlierFailures: number): number {
  return Math.min(500 * 2 ** earlierFailures, LONGEST_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/** The wait that the server asked for, if it did, and up to half as long again. */
export function askedWaitMs(error: unknown): number {
  return error instanceof ApiError ? error.retryAfterMs * (1 + Math.random() / 2) : 0;
}
