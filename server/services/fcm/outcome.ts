import { DateTime } from 'luxon';
import { z } from 'zod';

/** How a send ended. Only `notAccepted` may be sent again: after `unknown`, the phone may have the push. */
export type SendOutcome =
  | { fate: 'accepted' }
  /** The reason is given only when the fault may be the operator's. */
  | { fate: 'tokenRejected'; reason?: string }
  /** Sending it again would get the same answer. */
  | { fate: 'refused'; reason: string; blamesAccessToken: boolean }
  | { fate: 'notAccepted'; reason: string; retryAfterSeconds?: number }
  | { fate: 'unknown'; reason: string };

/** What Google asks for after a 429 that names no time. */
const QUOTA_WAIT_SECONDS = 60;

const detail = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorBody = z.object({
  error: z.object({ status: z.string(), message: z.string().default(''), details: z.array(detail).default([]) }),
});
type FcmError = z.output<typeof errorBody>['error'];

function blamesToken({ status, message, details }: FcmError): boolean {
  if (details.some(({ errorCode }) => errorCode === 'UNREGISTERED')) return true;
  if (status !== 'INVALID_ARGUMENT') return false;
  const fields = details.flatMap(({ fieldViolations }) => fieldViolations.map(({ field }) => field));
  return fields.includes('message.token') || /registration token/i.test(message);
}

function readError(body: string): FcmError | undefined {
  try {
    return errorBody.parse(JSON.parse(body)).error;
  } catch {
    // The status settles the fate, even when the body is cut short or is a proxy's page.
    return undefined;
  }
}

/** The header gives seconds or a date. */
function secondsToWait(retryAfter = ''): number | undefined {
  if (/^\d{1,6}$/.test(retryAfter)) return Number(retryAfter);
  const until = DateTime.fromHTTP(retryAfter);
  return until.isValid ? Math.max(0, until.diffNow().as('seconds')) : undefined;
}

export interface FcmAnswer {
  status: number;
  body: string;
  retryAfter?: string;
}

export function outcomeOfAnswer({ status, body, retryAfter }: FcmAnswer): SendOutcome {
  if (status < 300) return { fate: 'accepted' };
  const error = readError(body);
  // FCM's own sentence is left out because it can quote the message.
  const code = error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status ?? 'without a code';
  const reason = `FCM answered ${status} ${code}`;

  if (status === 429 || status === 503) {
    const retryAfterSeconds = secondsToWait(retryAfter) ?? (status === 429 ? QUOTA_WAIT_SECONDS : undefined);
    return { fate: 'notAccepted', reason, retryAfterSeconds };
  }
  if (status >= 500) return { fate: 'unknown', reason };
  if (error && blamesToken(error)) return { fate: 'tokenRejected' };
  if (code === 'SENDER_ID_MISMATCH') return { fate: 'tokenRejected', reason };
  // THIRD_PARTY_AUTH_ERROR is also a 401, but it is Apple that refused Firebase's key.
  return { fate: 'refused', reason, blamesAccessToken: status === 401 && code !== 'THIRD_PARTY_AUTH_ERROR' };
}

function neverConnected(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.every(neverConnected);
  const { syscall, code } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || syscall === 'getaddrinfo' || code === 'UND_ERR_CONNECT_TIMEOUT';
}

export function outcomeOfFailure(error: Error): SendOutcome {
  return neverConnected(error)
    ? { fate: 'notAccepted', reason: 'FCM could not be reached' }
    : { fate: 'unknown', reason: `FCM did not answer (${error.name})` };
}
