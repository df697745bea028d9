import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { MINUTE } from '../core/clock';
import { Refusal } from '../core/refusal';

/** An outside service is down or slow. Like any refusal it is logged as a warning, in words meant for the operator. */
export class Outage extends Refusal {
  constructor(message: string) {
    super('unavailable', message);
  }
}

/** True when what was sent has been judged and refused, and false when it could not be judged. */
export function isVerdict(error: unknown): error is Refusal {
  return error instanceof Refusal && !(error instanceof Outage);
}

export interface ServiceAnswer {
  ok: boolean;
  status: number;
  text: string;
}

/** One call to an outside service. Throws an `Outage` when there is no answer, or one that says to come back later. */
export async function callService(
  service: string,
  url: string,
  { timeoutMs, ...request }: RequestInit & { timeoutMs: number },
): Promise<ServiceAnswer> {
  let answer: ServiceAnswer;
  try {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) });
    answer = { ok: response.ok, status: response.status, text: await response.text() };
  } catch (error) {
    throw new Outage(`${service} gave no answer: ${causeOf(error)}.`);
  }
  if (answer.status === 429 || answer.status >= 500) throw new Outage(`${service} answered ${statedReason(answer)}.`);
  return answer;
}

/** Fetch says only "fetch failed", and keeps the system's code, such as ECONNREFUSED, in the cause. */
export function causeOf(error: unknown): string {
  const { message, cause } = error as Error & { cause?: { code?: string; message?: string } };
  return cause?.code ?? cause?.message ?? message;
}

const REASON_FIELDS = /"(?:reason|message|error|error_description)"\s*:\s*"((?:[^"\\]|\\.){1,300})/g;

/** The status, with what the service itself gave as the reason. Google's APIs and OAuth nest that differently. */
export function statedReason({ status, text }: ServiceAnswer): string {
  const reasons = new Set(Array.from(text.matchAll(REASON_FIELDS), ([, reason]) => reason));
  return reasons.size > 0 ? `${status} (${[...reasons].join('; ')})` : `${status}`;
}

/** Logs why something from outside failed, or was refused. */
export type Warn = (during: string, error: unknown) => void;

/** Anyone can post to a webhook, so the same reason is logged once a minute at most. */
export function createWarn(log: Logger): Warn {
  const recent = new LRUCache<string, true>({ max: 100, ttl: MINUTE });
  return (during, error) => {
    const { message } = error as Error;
    const line = `${during}: ${message}`;
    if (recent.has(line)) return;
    recent.set(line, true);
    log.warn({ during }, message);
  };
}
