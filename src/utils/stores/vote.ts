import { runInAction } from 'mobx';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import type { Choice, Via } from '../../../domain/poll';
import { api } from '../api/client';
import { hasCode, messageOf } from '../api/errors';
import { haptics } from '../platform/haptics';
import { connection } from './connection';
import { destinations } from './destinations';
import { notices } from './notices';
import { polls } from './polls';
import { session } from './session';

function explain(error: unknown): string {
  if (hasCode(error, 'closed')) return POLL_CLOSED_MESSAGE;
  if (hasCode(error, 'not_found')) return 'This pickle is no longer available.';
  if (hasCode(error, 'network', 'timeout')) return "We couldn't confirm your vote. Try again.";
  return messageOf(error);
}

/** Tells whether the vote counts after all: one that got no answer may have been stored. */
async function settleFailure(id: string, choice: Choice, error: unknown): Promise<boolean> {
  if (hasCode(error, 'network', 'timeout', 'quota')) await Promise.all([polls.load(id), session.refresh()]);
  const counted = polls.confirmed(id)?.myVote === choice;
  polls.dropVote(id);
  if (counted) return true;

  if (hasCode(error, 'quota')) destinations.open({ screen: 'Paywall', reason: 'quickPickVotes' });
  else notices.show(explain(error), 'error');
  if (hasCode(error, 'closed', 'already_voted', 'not_found')) void polls.load(id);
  return false;
}

/** Shows the vote at once, and takes it back with the reason if the server refuses. Never rejects. */
export async function castVote(id: string, choice: Choice, via: Via = 'feed'): Promise<boolean> {
  const poll = polls.get(id);
  if (!poll || poll.myVote || poll.isMine || connection.refuseIfOffline()) return false;
  if (poll.status !== 'open') {
    notices.show(POLL_CLOSED_MESSAGE, 'error');
    return false;
  }
  polls.beginVote(poll, choice, via);
  haptics.tick();
  // The vote is drawn first, since starting a request takes a good part of a frame.
  await new Promise<void>(resume => setTimeout(resume, 0));
  try {
    const receipt = await api('POST /polls/:id/votes', { params: { id }, body: { choice, via } });
    runInAction(() => {
      polls.confirmVote(id, receipt);
      session.countVote(receipt);
    });
    return true;
  } catch (error) {
    return settleFailure(id, choice, error);
  }
}
