import { STATUSES, type Choice, type Tally, type Via } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';

export type Counts = Tally & { version: number };

export interface PendingVote {
  choice: Choice;
  via: Via;
  /** What the chosen side held before this vote. */
  countBefore: number;
}

export const COUNT_OF = { A: 'votesA', B: 'votesB' } as const;

export function withCounts(poll: Poll, { votesA, votesB, version }: Counts): Poll {
  return version <= poll.version || poll.status === 'deleted' ? poll : { ...poll, votesA, votesB, version };
}

export function asRemoved(poll: Poll): Poll {
  const content = { question: null, optionA: null, optionB: null, author: null };
  return { ...poll, ...content, status: 'deleted', votesA: 0, votesB: 0, winner: null, myVote: null };
}

/** Answers and events arrive in any order, so nothing that only moves forward may move back. */
export function merged(known: Poll, arrived: Poll): Poll {
  if (arrived.status === 'deleted') return arrived;
  if (known.status === 'deleted') return known;
  const { status, winner } = STATUSES.indexOf(known.status) > STATUSES.indexOf(arrived.status) ? known : arrived;
  const mine = { myVote: arrived.myVote ?? known.myVote, isFollowing: arrived.isFollowing || known.isFollowing };
  return withCounts({ ...arrived, ...mine, status, winner }, known);
}

/**
 * A live count does not say whose votes it holds, and may hold ours before our receipt arrives.
 * So the vote is a floor under its side and not an addition, which can never count it twice.
 */
export function withPendingVote(poll: Poll, pending: PendingVote | undefined): Poll {
  if (!pending || poll.myVote || poll.status === 'deleted') return poll;
  const side = COUNT_OF[pending.choice];
  return { ...poll, myVote: pending.choice, [side]: Math.max(poll[side], pending.countBefore + 1) };
}
