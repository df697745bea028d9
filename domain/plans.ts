import { DURATIONS, type Duration } from './poll';

export const QUOTAS = ['textPolls', 'photoPolls', 'quickPickVotes'] as const;
export type QuotaKind = (typeof QUOTAS)[number];

export interface Plan {
  /** Null is unlimited. Photo polls count per week, the others per day. */
  limits: Record<QuotaKind, number | null>;
  durations: readonly Duration[];
}

export const FREE = {
  limits: { textPolls: 3, photoPolls: 1, quickPickVotes: 30 },
  durations: [60, 1440],
} as const satisfies Plan;

export const PRO = {
  limits: { textPolls: null, photoPolls: 3, quickPickVotes: null },
  durations: DURATIONS,
} as const satisfies Plan;

/** The one auto-renewing monthly product, under the same id in both stores. */
export const PRODUCT_ID = 'quickpoll_pro_monthly';

export function planFor(isPro: boolean): Plan {
  return isPro ? PRO : FREE;
}

export function quotaForPoll(...options: { kind: 'text' | 'photo' }[]): 'textPolls' | 'photoPolls' {
  return options.some(option => option.kind === 'photo') ? 'photoPolls' : 'textPolls';
}
