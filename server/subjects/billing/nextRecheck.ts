import { after, DAY, HOUR, MINUTE } from '../../core/clock';

/** Google may extend a subscription before its end, or only at it. Reading at each of these leaves no gap in Pro. */
const BEFORE_THE_END = [HOUR, MINUTE, 0];

/** When to read a Play subscription again. Once it has lapsed, the waits double until they are a day long. */
export function nextRecheck(accessUntil: Date | null, now: Date): Date {
  if (!accessUntil) return after(now, DAY);
  const left = accessUntil.getTime() - now.getTime();
  const lead = BEFORE_THE_END.find(before => before < left);
  return lead === undefined ? after(now, Math.min(Math.max(-left, MINUTE), DAY)) : after(accessUntil, -lead);
}
