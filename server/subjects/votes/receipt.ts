import { and, eq } from 'drizzle-orm';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import { FREE } from '../../../domain/plans';
import { titleFor } from '../../../domain/titles';
import type { VoteReceipt } from '../../../domain/wire/polls';
import { setupRequired, signInEnded } from '../../sessions/sessions';
import type { Db } from '../../db/database';
import { notFound, Refusal } from '../../core/refusal';
import { quotaLeft, quotaUsedUp } from '../quotas/quotas';
import type { Ballot, Outcome } from './storeBallots';
import { votes } from '../../schema/votes';

const resetOf = ({ quotaResetsAt }: Outcome): Date => new Date(Math.round(quotaResetsAt ?? 0));

export function receiptFor({ choice }: Ballot, outcome: Outcome): VoteReceipt {
  const { votesA, votesB, version, votesCast, quotaUsed: used } = outcome;
  const quickPickVotes =
    used === null ? undefined : quotaLeft(FREE.limits.quickPickVotes, { used, resetsAt: resetOf(outcome) });
  return { votesA, votesB, version, myVote: choice, votesCast, title: titleFor(outcome), quickPickVotes };
}

/** Refuses a ballot that was not stored, unless it repeats the user's vote: that succeeds, even late or past the quota. */
export async function refuseUnlessRepeat(db: Db, ballot: Ballot, outcome: Outcome): Promise<void> {
  switch (outcome.verdict) {
    case 'signed_out':
      throw await signInEnded(db, ballot.userId);
    case 'setup_required':
      throw setupRequired();
    case 'not_found':
      throw notFound();
    case 'own_poll':
      throw new Refusal('own_poll', "You can't vote on your own pickle.");
  }
  const [earlier] = await db
    .select({ choice: votes.choice })
    .from(votes)
    .where(and(eq(votes.voterId, ballot.userId), eq(votes.pollId, ballot.pollId)));
  if (earlier?.choice === ballot.choice) return;
  if (earlier) throw new Refusal('already_voted', `You already voted ${earlier.choice}, and a vote can't be changed.`);
  if (outcome.verdict === 'quota') throw quotaUsedUp('quickPickVotes', resetOf(outcome));
  throw new Refusal('closed', POLL_CLOSED_MESSAGE);
}
