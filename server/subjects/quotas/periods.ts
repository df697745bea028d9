import { LRUCache } from 'lru-cache';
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

type Period = Omit<Allowance, 'used'>;

// Working out a zone's midnight takes longer than all the rest of reading a profile.
const periods = new LRUCache<string, { since: Date; current: Period }>({ max: 2000 });

function periodAt(kind: AllowanceKind, zone: string, now: Date): Period {
  const key = `${unitOf(kind)} ${zone}`;
  const known = periods.get(key);
  if (known && known.since <= now && now < known.current.resetsAt) return known.current;
  const period = DateTime.fromJSDate(now, { zone }).startOf(unitOf(kind)).toFormat('yyyy-MM-dd');
  const current = { period, resetsAt: endOf(kind, period, zone) };
  periods.set(key, { since: now, current });
  return current;
}

/** The stored allowance while it lasts, and then an unused one for the local day or week. */
export function currentAllowance(
  kind: AllowanceKind,
  stored: Allowance | undefined,
  zone: string,
  now: Date,
): Allowance {
  if (stored && stored.resetsAt > now) return stored;
  return { ...periodAt(kind, zone, now), used: 0 };
}

/** Moving east never ends an allowance sooner. Moving west prolongs it, so its date gets no second one. */
export function inZone(kind: AllowanceKind, allowance: Allowance, zone: string): Allowance {
  const end = endOf(kind, allowance.period, zone);
  return end > allowance.resetsAt ? { ...allowance, resetsAt: end } : allowance;
}
