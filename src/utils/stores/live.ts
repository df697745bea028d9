import { reaction } from 'mobx';
import { AppState } from 'react-native';
import type { ServerEvents } from '../../../domain/wire/events';
import { isServerReady } from '../api/client';
import { clock, sleep } from '../api/clock';
import { LiveChannel } from '../realtime/LiveChannel';
import { connection } from './connection';
import { onSignOut, whileMember, type Stop } from './lifecycle';
import { polls } from './polls';
import { refresher } from './refresher';
import { session } from './session';

/** Longer than the socket's longest pause between tries, so that a server's restart sets off no polling. */
const POLL_WITHOUT_SOCKET_MS = 4000;

const channel = new LiveChannel();

const events: ServerEvents = {
  'poll:counts'({ pollId, ...counts }) {
    // Counts for a poll that was out of sight mean that it is back.
    if (polls.isMissing(pollId)) void polls.load(pollId);
    else polls.setCounts(pollId, counts);
  },
  'poll:closed': ({ pollId, winner }) => polls.close(pollId, winner),
  'poll:decided': ({ pollId, decision }) => polls.set(pollId, { decision }),
  'poll:removed': ({ pollId }) => polls.showRemoved(pollId),
  'poll:gone': ({ pollId }) => polls.forget(pollId),
  'me:changed': ({ topics }) => void refresher.changed(...topics),
};

export function watchPoll(id: string): Stop {
  if (!polls.confirmed(id) && !polls.isMissing(id)) void polls.load(id);
  return channel.watch(id);
}

/** Waits for this app's turn, before a read that every app has the same reason to make. */
export async function awaitTurn(): Promise<void> {
  await sleep(await channel.turnInMs());
}

/**
 * Opens the socket, and catches up whenever it connects, since it tells only of what happens from then on.
 * `isBack` says that this device was away, rather than the server, so that its user need not wait for a turn.
 */
function goLive(token: string, isBack: boolean): Stop {
  let polling: ReturnType<typeof setInterval> | undefined;
  let changes = 0;
  /** Returns a check that nothing has happened to the socket since. */
  const noteChange = (): (() => boolean) => {
    const mine = ++changes;
    return () => mine === changes;
  };
  const setLink = (link: typeof connection.link): void => {
    connection.setLink(link);
    if (link === 'httpOnly') polling ??= setInterval(() => refresher.catchUp(), POLL_WITHOUT_SOCKET_MS);
    else polling = void clearInterval(polling);
  };
  const catchUpIfBack = (): boolean => {
    const wasBack = isBack;
    isBack = false;
    if (wasBack) refresher.catchUp();
    return wasBack;
  };
  let isProbing = false;

  channel.open(token, {
    events,
    async onConnect() {
      const isUnchanged = noteChange();
      polls.noteConnected();
      setLink('live');
      if (catchUpIfBack()) return;
      await awaitTurn();
      if (isUnchanged()) refresher.catchUp();
    },
    onDisconnect() {
      noteChange();
      setLink('lost');
    },
    async onFailedToConnect() {
      if (isProbing) return;
      const isUnchanged = noteChange();
      isProbing = true;
      const isReady = await isServerReady();
      isProbing = false;
      if (!isUnchanged()) return;
      setLink(isReady ? 'httpOnly' : 'lost');
      if (isReady) catchUpIfBack();
    },
    onRefused: session.refresh,
  });
  return () => {
    noteChange();
    clearInterval(polling);
    channel.close();
  };
}

/** The socket closes in the background, where the system would cut it anyway, and reopens without back-off. */
function stayLive(): Stop[] {
  const token = session.token ?? '';
  let inBackground = false;
  let leave = goLive(token, connection.offline);
  const comeBack = (): void => {
    leave();
    leave = goLive(token, true);
  };
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') leave();
    if (state === 'active' && inBackground) comeBack();
    if (state !== 'inactive') inBackground = state === 'background';
  });
  return [
    reaction(
      () => connection.hasNetwork,
      hasNetwork => hasNetwork && !inBackground && comeBack(),
    ),
    () => appState.remove(),
    () => leave(),
  ];
}

/** Allowances and subscriptions end at times that the profile names, and no event marks them. */
function passedDeadlines(): string {
  const { me } = session;
  const deadlines = me ? [me.proExpiresAt, ...Object.values(me.quota).map(quota => quota.resetsAt)] : [];
  return deadlines.filter(time => time && clock.hasPassed(time)).join();
}

/** Midnight comes to everyone in a zone at once. */
async function readAfterDeadline(passed: string): Promise<void> {
  if (!passed) return;
  await awaitTurn();
  await refresher.changed('profile');
}

polls.keep(() => channel.watched);
whileMember(stayLive);
whileMember(() => reaction(passedDeadlines, readAfterDeadline));
onSignOut(() => connection.setLink('live'));
