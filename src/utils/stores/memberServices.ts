import { reaction } from 'mobx';
import { AppState } from 'react-native';
import { billing } from '../platform/billing';
import { push } from '../platform/push';
import { catchUp, checkIn } from './catchUp';
import { clock } from '../api/clock';
import { connection } from './connection';
import { earnedTitle } from './earnedTitle';
import { feeds } from './feeds';
import { goLive, leaveLive, reloadWatchedPolls, watchAgain } from './live';
import { pushes } from './pushes';
import { session } from './session';
import { subscription } from './subscription';

/** The socket closes in the background, where the system would cut it anyway, and reopens without back-off. */
function stayLive(token: string): (() => void)[] {
  let inBackground = false;
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') leaveLive();
    if (state === 'active' && inBackground) goLive(token, true, catchUp);
    if (state !== 'inactive') inBackground = state === 'background';
  });
  goLive(token, connection.offline, catchUp);
  return [
    reaction(
      () => connection.hasNetwork,
      hasNetwork => hasNetwork && !inBackground && goLive(token, true, catchUp),
    ),
    () => appState.remove(),
    leaveLive,
  ];
}

/** Allowances and subscriptions end at times that the profile names. */
function passedDeadlines(): string {
  const { me } = session;
  const deadlines = me ? [me.proExpiresAt, ...Object.values(me.quota).map(quota => quota.resetsAt)] : [];
  return deadlines.filter(time => time && clock.hasPassed(time)).join();
}

/** All that runs for a user who has finished setup. Returns the functions that stop it. */
export function startMemberServices(token: string): (() => void)[] {
  feeds.setScope(session.me?.friendCount ? 'friends' : 'public');
  checkIn();
  return [
    ...stayLive(token),
    push.onTokenRefresh(pushes.register),
    billing.onUnfinished(subscription.verify),
    reaction(passedDeadlines, passed => passed && void session.refresh()),
    reaction(
      () => session.me?.title,
      (title, previous) => title && previous && earnedTitle.notice(title, previous),
    ),
    reaction(
      () => session.me?.friendCount,
      friendCount => {
        if (friendCount === undefined) return;
        watchAgain();
        reloadWatchedPolls();
        void feeds.current.load();
      },
    ),
  ];
}
