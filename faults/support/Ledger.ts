import type { Client } from '../../server/testing/client';

/** What users were told, to hold against what was stored. */
export class Ledger {
  readonly acknowledged: { voterId: string; pollId: string; choice: string }[] = [];
  /** The ids of accounts that asked to be deleted, and of their polls. */
  readonly erased = new Set<string>();

  async vote(voter: Client, poll: { id: string }, choice = 'A', via = 'feed') {
    const answer = await voter.vote(poll, choice, via);
    if (answer.status === 200) this.acknowledged.push({ voterId: voter.id, pollId: poll.id, choice });
    return answer;
  }

  deleteAccount(user: Client, theirPolls: { id: string }[] = []) {
    for (const { id } of [user, ...theirPolls]) this.erased.add(id);
    return user.send('DELETE', '/me');
  }
}
