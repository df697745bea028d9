import type { ServerEvents } from '../../../domain/wire/events';
import { LiveChannel } from '../realtime/LiveChannel';
import { connection } from './connection';
import { feeds } from './feeds';
import { reloadMyPolls } from './myPolls';
import { polls } from './polls';
import { session } from './session';

/** The server settles voters' titles shortly after it closes a poll. */
const TITLES_SETTLE_MS = 2000;

const channel = new LiveChannel();
let titleCheck: ReturnType<typeof setTimeout> | undefined;
polls.keep(() => channel.watched);

const events: ServerEvents = {
  'poll:counts': ({ pollId, ...counts }) => polls.setCounts(pollId, counts),

  'poll:closed'({ pollId, winner }) {
    const poll = polls.get(pollId);
    if (poll?.status !== 'open') return;
    polls.close(pollId, winner);
    if (poll.isMine) reloadMyPolls();
    if (poll.isDaily) void feeds.current.load();
    clearTimeout(titleCheck);
    if (poll.myVote) titleCheck = setTimeout(session.refresh, TITLES_SETTLE_MS);
  },

  // Reading the poll tells a deleted one, which shows "Removed", from one that this user may no longer see.
  async 'poll:removed'({ pollId }) {
    await polls.load(pollId);
    if (polls.loadError(pollId)) polls.showRemoved(pollId);
  },
};

export function watchPoll(id: string): () => void {
  if (!polls.confirmed(id) && !polls.isMissing(id)) void polls.load(id);
  return channel.watch(id);
}

export function reloadWatchedPolls(): void {
  for (const id of channel.watched) void polls.load(id);
}

/** For when access has changed: the server ignored the watches that it did not permit before. */
export function watchAgain(): void {
  channel.watchAgain();
}

/** `catchUp` runs whenever the socket connects after a gap, with `afterGap` telling of one before this call. */
export function goLive(token: string, afterGap: boolean, catchUp: () => void): void {
  let missedSomething = afterGap;
  channel.open(token, {
    events,
    onConnect() {
      connection.setServerLost(false);
      if (missedSomething) catchUp();
    },
    onLost() {
      missedSomething = true;
      connection.setServerLost(true);
    },
    onRefused: session.refresh,
  });
}

export function leaveLive(): void {
  clearTimeout(titleCheck);
  channel.close();
}
