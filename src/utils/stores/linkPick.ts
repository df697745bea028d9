import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import { LINK_PICK_LASTS_MS, type LinkPick } from '../../../domain/linkPick';
import type { Poll } from '../../../domain/wire/polls';
import { browserTab } from '../platform/browserTab';
import { connection } from './connection';
import { destinations } from './destinations';
import { onSignOut, whileMember } from './lifecycle';
import { notices } from './notices';
import { polls } from './polls';
import { castVote } from './vote';

const RETRY_MS = 3000;

function whyNotCast(poll: Poll | undefined): string | null {
  if (!poll || poll.status === 'deleted') return "This pickle is gone, so your pick wasn't cast.";
  if (poll.isMine) return "This is your own poll, so your pick wasn't cast.";
  if (poll.myVote) return `You had already voted ${poll.myVote} on this poll, and a vote can't be changed.`;
  return poll.status === 'closed' ? `${POLL_CLOSED_MESSAGE}, so your pick wasn't cast.` : null;
}

/** The option that was tapped on a public poll's page, until it is cast. */
class PickFromLink {
  private made: LinkPick | null = browserTab.readPick();
  private hasLapsed = false;

  constructor() {
    makeAutoObservable<this, 'made'>(this, { made: observableRef }, { autoBind: true });
    if (this.made) setTimeout(this.lapse, this.msLeft());
  }

  get current(): LinkPick | null {
    return this.hasLapsed || this.msLeft() <= 0 ? null : this.made;
  }

  get pollId(): string | undefined {
    return this.made?.pollId;
  }

  forget(): void {
    this.made = null;
    browserTab.forgetPick();
  }

  /** False if the server could not be heard, and the pick still waits. */
  async cast(): Promise<boolean> {
    const pick = this.made;
    if (!pick) return true;
    if (!(await polls.load(pick.pollId)) || connection.offline) return false;
    if (pick !== this.made) return true;
    // A timer stands still while the phone sleeps.
    const isStale = this.msLeft() <= 0;
    const problem =
      whyNotCast(polls.get(pick.pollId)) ?? (isStale ? 'Your pick was a while ago. Tap it again to vote.' : null);
    this.forget();
    if (problem) notices.show(problem);
    else if (await castVote(pick.pollId, pick.choice)) notices.show('Your vote is in.', 'success');
    return true;
  }

  private lapse(): void {
    this.hasLapsed = true;
    browserTab.forgetPick();
  }

  private msLeft(): number {
    return (this.made?.madeAt ?? 0) + LINK_PICK_LASTS_MS - Date.now();
  }
}

export const pickFromLink = new PickFromLink();

// Whoever opens another link has turned away from the poll.
reaction(
  () => destinations.pending,
  to => to && (to.screen !== 'Poll' || to.pollId !== pickFromLink.pollId) && pickFromLink.forget(),
);

whileMember(() => {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  async function cast(): Promise<void> {
    if (!(await pickFromLink.cast()) && !isStopped) retry = setTimeout(cast, RETRY_MS);
  }
  const { pollId } = pickFromLink;
  if (pollId) destinations.open({ screen: 'Poll', pollId });
  void cast();
  return () => {
    isStopped = true;
    clearTimeout(retry);
  };
});

onSignOut(ending => ending === 'expired' || pickFromLink.forget());
