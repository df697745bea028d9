import { reaction } from 'mobx';
import { Linking } from 'react-native';
import type { PushData } from '../../../domain/pushes';
import { destinationOfLink, destinationOfPush } from '../links/destination';
import { connectivity } from '../platform/connectivity';
import { errorReports, reportError } from '../platform/errorReports';
import { push } from '../platform/push';
import { serverPhotos } from '../platform/serverPhotos';
import { appConfig } from './appConfig';
import { connection } from './connection';
import { destinations } from './destinations';
import { keepDeviceCopy, restoreDeviceCopy, wipeDeviceCopy } from './deviceCopy';
import { draft } from './draft';
import { earnedTitle } from './earnedTitle';
import { feeds } from './feeds';
import { friends } from './friends';
import { startMemberServices } from './memberServices';
import { myPolls } from './myPolls';
import { polls } from './polls';
import { pushes } from './pushes';
import { quickPick } from './quickPick';
import { session } from './session';
import { subscription } from './subscription';

const stopAll = (stops: (() => void)[]): void => stops.splice(0).forEach(stop => stop());

function forgetAccount(): void {
  for (const store of [polls, feeds, myPolls.open, myPolls.closed, quickPick, friends, subscription, pushes]) {
    store.reset();
  }
  earnedTitle.dismiss();
  serverPhotos.forget();
  connection.setServerLost(false);
  if (!session.expired) draft.clear();
  wipeDeviceCopy(session.expired).catch(reportError);
}

function openLink(url: string | null | undefined): void {
  const destination = url && destinationOfLink(url);
  if (destination) destinations.open(destination);
}

function onPushArrived({ type }: PushData): void {
  if (session.status === 'ready') void (type === 'request' ? friends.reload() : feeds.current.load());
}

/** Connects the stores to the device and to each other. Returns a function that undoes it. */
export function startApp(): () => void {
  const accountStops: (() => void)[] = [];
  const memberStops: (() => void)[] = [];
  const links = Linking.addEventListener('url', ({ url }) => openLink(url));
  const stops = [
    () => links.remove(),
    connectivity.watch(connection.setHasNetwork),
    push.listen({ onTap: data => destinations.open(destinationOfPush(data)), onArrive: onPushArrived }),
    reaction(
      () => session.me?.id ?? null,
      userId => {
        stopAll(accountStops);
        errorReports.setUser(userId);
        if (!userId) return forgetAccount();
        draft.handTo(userId);
        accountStops.push(...keepDeviceCopy());
      },
    ),
    reaction(
      () => (session.status === 'ready' ? session.token : null),
      token => {
        stopAll(memberStops);
        if (token) memberStops.push(...startMemberServices(token));
      },
    ),
  ];
  Linking.getInitialURL().then(openLink, reportError);
  void appConfig.load();
  restoreDeviceCopy().catch(error => {
    reportError(error);
    session.begin(null, null);
  });
  return () => [memberStops, accountStops, stops].forEach(stopAll);
}
