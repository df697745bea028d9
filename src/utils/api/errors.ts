import type { ErrorCode } from '../../../domain/errors';
import type { ErrorBody } from '../../../domain/wire/common';

/** `network` and `timeout` mean that no answer came, so the server may or may not have acted. */
export type FailureCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly resetsAt: string | undefined;

  constructor({ error, message, field, resetsAt }: Omit<ErrorBody, 'error'> & { error: FailureCode }) {
    super(message);
    this.name = 'ApiError';
    this.code = error;
    this.field = field;
    this.resetsAt = resetsAt;
  }
}

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when trying again later may work, false when the server has given its verdict. */
export function isTransient(error: unknown): boolean {
  return hasCode(error, 'network', 'timeout', 'unavailable', 'internal', 'rate_limited');
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
