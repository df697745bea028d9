import { deviceTimeZone } from '../platform/timeZone';
import { appConfig } from './appConfig';
import { feeds } from './feeds';
import { friends } from './friends';
import { reloadWatchedPolls } from './live';
import { reloadMyPolls } from './myPolls';
import { pushes } from './pushes';
import { quickPick } from './quickPick';
import { session } from './session';

/** Tells the server about this device, and reads the profile. What fails here is tried again at the next catch-up. */
export function checkIn(): void {
  const timeZone = deviceTimeZone();
  if (timeZone === session.me?.timeZone) void session.refresh();
  else session.update({ timeZone }).catch(session.refresh);
  void pushes.register();
  void pushes.checkPermission();
  void appConfig.load();
}

/** Reads again whatever may have changed while the app was not listening. */
export function catchUp(): void {
  checkIn();
  reloadWatchedPolls();
  reloadMyPolls();
  void feeds.current.load();
  if (friends.circle.value || friends.circle.error) void friends.circle.load();
  quickPick.lookAgain();
}
