import { planFor, type QuotaKind } from '../../../domain/plans';
import type { Me, Quota } from '../../../domain/wire/accounts';
import { isPro } from '../accounts/people';
import type { User } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { spend } from './allowances';
import { currentAllowance, type Allowance } from './periods';
import type { AllowanceKind } from '../../schema/quotas';

const USED_UP: Record<QuotaKind, string> = {
  textPolls: "You've used today's text polls.",
  photoPolls: "You've used this week's photo polls.",
  quickPickVotes: "You've used today's Quick Pick votes.",
};

export function quotaUsedUp(kind: QuotaKind, resetsAt: Date): Refusal {
  return new Refusal('quota', USED_UP[kind], { resetsAt });
}

export function quotaLeft(limit: number | null, { used, resetsAt }: Omit<Allowance, 'period'>): Quota {
  return { remaining: limit === null ? null : Math.max(0, limit - used), resetsAt: resetsAt.toISOString() };
}

export function quotasFrom(
  user: Pick<User, 'timeZone' | 'proExpiresAt'>,
  rows: (Allowance & { kind: AllowanceKind })[],
  now: Date,
): Me['quota'] {
  const { limits } = planFor(isPro(user, now));
  const left = (kind: QuotaKind): Quota => {
    const stored = rows.find(row => row.kind === kind);
    return quotaLeft(limits[kind], currentAllowance(kind, stored, user.timeZone, now));
  };
  return { textPolls: left('textPolls'), photoPolls: left('photoPolls'), quickPickVotes: left('quickPickVotes') };
}

/** Use without a limit is not counted. The user must be locked. */
export async function spendQuota(tx: Db, user: User, kind: QuotaKind, now: Date): Promise<void> {
  const limit = planFor(isPro(user, now)).limits[kind];
  const resetsAt = limit === null ? null : await spend(tx, user, kind, limit, now);
  if (resetsAt) throw quotaUsedUp(kind, resetsAt);
}
