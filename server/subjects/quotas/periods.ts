import { DateTime } from 'luxon';
import type { AllowanceKind } from '../../schema/quotas';

export interface Allowance {
  period: string;
  resetsAt: Date;
  used: number;
}

const unitOf = (kind: AllowanceKind): 'week' | 'day' => (kind === 'photoPolls' ? 'week' : 'day');

function endOf(kind: AllowanceKind, period: string, zone: string): Date {
  const next = DateTime.fromISO(period, { zone: 'utc' }).plus({ [unitOf(kind)]: 1 });
  const midnights = next.setZone(zone, { keepLocalTime: true }).getPossibleOffsets();
  // Where clocks go back at 01:00, midnight comes twice. The day ends at the first.
  return new Date(Math.min(...midnights.map(midnight => midnight.toMillis())));
}

/** The stored allowance while it lasts, and then an unused one for the local day or week. */
export function currentAllowance(
  kind: AllowanceKind,
  stored: Allowance | undefined,
  zone: string,
  now: Date,
): Allowance {
  if (stored && stored.resetsAt > now) return stored;
  const period = DateTime.fromJSDate(now, { zone }).startOf(unitOf(kind)).toFormat('yyyy-MM-dd');
  return { period, resetsAt: endOf(kind, period, zone), used: 0 };
}

/** Moving east never ends an allowance sooner. Moving west prolongs it, so its date gets no second one. */
export function inZone(kind: AllowanceKind, allowance: Allowance, zone: string): Allowance {
  const end = endOf(kind, allowance.period, zone);
  return end > allowance.resetsAt ? { ...allowance, resetsAt: end } : allowance;
}
