import { z } from 'zod';

/** How a send ended. Only `notAccepted` may be sent again: after `unknown`, the phone may have the push. */
export type SendOutcome =
  | { fate: 'accepted' }
  | { fate: 'tokenRejected' }
  | { fate: 'notAccepted'; reason: string; retryAfterSeconds?: number }
  | { fate: 'unknown'; reason: string };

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

export async function outcomeOfResponse(response: Response): Promise<SendOutcome> {
  // The status settles the fate, even when the body is cut short or is a proxy's page.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return { fate: 'accepted' };

  const error = errorBody.safeParse(body).data?.error;
  if (error && response.status < 500 && blamesToken(error)) return { fate: 'tokenRejected' };

  // FCM's own sentence is left out because it can quote the message.
  const code = error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status ?? 'without a code';
  const reason = `FCM answered ${response.status} ${code}`;
  if (response.status >= 500 && response.status !== 503) return { fate: 'unknown', reason };

  const retryAfter = response.headers.get('retry-after') ?? '';
  return {
    fate: 'notAccepted',
    reason,
    retryAfterSeconds: /^\d{1,6}$/.test(retryAfter) ? Number(retryAfter) : undefined,
  };
}

function neverConnected(cause: unknown): boolean {
  if (cause instanceof AggregateError) return cause.errors.every(neverConnected);
  const { syscall, code } = (cause ?? {}) as NodeJS.ErrnoException;
  return syscall === 'connect' || syscall === 'getaddrinfo' || code === 'UND_ERR_CONNECT_TIMEOUT';
}

export function outcomeOfFailure(error: Error): SendOutcome {
  return neverConnected(error.cause)
    ? { fate: 'notAccepted', reason: 'FCM could not be reached' }
    : { fate: 'unknown', reason: `FCM did not answer (${error.name})` };
}
