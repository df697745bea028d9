import type { Facts } from '../../schema/subscriptionFacts';

export interface Entitlement {
  accessUntil: Date | null;
  willRenew: boolean;
}

function latest<T>(a: T | undefined, b: T | undefined, rank: (fact: T) => number[]): T | undefined {
  if (!a || !b) return a ?? b;
  const others = rank(b);
  const lead = rank(a)
    .map((value, place) => value - (others[place] ?? 0))
    .find(difference => difference !== 0);
  return (lead ?? 0) >= 0 ? a : b;
}

/**
 * The result is the same in any order and however often a fact is repeated, so no message is ever looked up or
 * logged. Of two statements from the same instant, the one that grants less wins.
 */
export function merge(a: Facts, b: Facts): Facts {
  return {
    period: latest(a.period, b.period, period => [period.startsAt, period.statedAt, -(period.endsAt ?? 0)]),
    renewal: latest(a.renewal, b.renewal, renewal => [
      renewal.startsAt,
      renewal.statedAt,
      -(renewal.graceEndsAt ?? 0),
      -renewal.willRenew,
    ]),
    voidedOrders: [...new Set([...(a.voidedOrders ?? []), ...(b.voidedOrders ?? [])])].sort(),
    isReplaced: Boolean(a.isReplaced || b.isReplaced),
  };
}

export function entitlementOf({ period, renewal, voidedOrders, isReplaced }: Facts): Entitlement {
  if (!period?.endsAt || isReplaced || voidedOrders?.includes(period.id))
    return { accessUntil: null, willRenew: false };
  return {
    accessUntil: new Date(Math.max(period.endsAt, renewal?.graceEndsAt ?? 0)),
    willRenew: renewal?.willRenew ?? false,
  };
}
