import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../clock';
import type { Db } from '../db/database';
import { isDeadlock, isOutage } from '../db/errors';
import { LIMITS } from '../http/limits';
import { unavailable } from '../http/refusal';
import { openAllowances } from '../quotas/allowances';
import { storeBallots, type Ballot, type Outcome } from './storeBallots';

const GROUP_SIZE = 256;

interface Waiting {
  ballot: Ballot;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/** Resolves only after the commit that decides the ballot. */
export type BallotBox = (ballot: Ballot) => Promise<Outcome>;

/** Votes that arrive during one commit share the next. A lone vote goes at once. */
export function createBallotBox(db: Db, clock: Clock): BallotBox {
  let queue: Waiting[] = [];
  let committing = false;

  /** One vote per user, because the statement reads each user's quota once. */
  function takeGroup(): Waiting[] {
    const group = new Map<string, Waiting>();
    const later: Waiting[] = [];
    for (const waiting of queue) {
      if (group.size === GROUP_SIZE || group.has(waiting.ballot.userId)) later.push(waiting);
      else group.set(waiting.ballot.userId, waiting);
    }
    queue = later;
    return [...group.values()];
  }

  async function commit(group: Waiting[], isRetry = false): Promise<void> {
    let undecided = group;
    try {
      const now = clock.now();
      const outcomes = await storeBallots(
        db,
        group.map(waiting => waiting.ballot),
        now,
      );
      undecided = [];
      group.forEach((waiting, place) => {
        const outcome = outcomes[place] as Outcome;
        if (outcome.verdict === 'no_allowance') undecided.push(waiting);
        else waiting.resolve(outcome);
      });
      if (undecided.length === 0) return;
      await openAllowances(
        db,
        undecided.map(waiting => waiting.ballot.userId),
        'quickPickVotes',
        now,
      );
      queue.unshift(...undecided);
    } catch (error) {
      const hopeless = isOutage(error) || (isRetry && !isDeadlock(error));
      for (const waiting of undecided) {
        if (hopeless) waiting.reject(error);
        else await commit([waiting], true);
      }
    }
  }

  async function commitAll(): Promise<void> {
    committing = true;
    // Lets the other requests that were read in this turn of the event loop join the first group.
    await nextTurn();
    while (queue.length > 0) await commit(takeGroup());
    committing = false;
  }

  return ballot =>
    new Promise((resolve, reject) => {
      if (queue.length >= LIMITS.waitingVotes) throw unavailable('Too many votes are waiting.');
      queue.push({ ballot, resolve, reject });
      if (!committing) void commitAll();
    });
}
