import { reaction, runInAction } from 'mobx';
import type { Me } from '../../../domain/wire/accounts';
import { readProfile } from '../api/readProfile';
import { deviceCache } from '../platform/deviceCache';
import { photos } from '../platform/photos';
import { sessionVault } from '../platform/sessionVault';
import { clock } from '../api/clock';
import { draft, type SavedDraft } from './draft';
import { feeds, type FeedsSnapshot } from './feeds';
import { session } from './session';

interface SavedAccount {
  me: Me;
  /** Apple gives it only once, and the app may close before setup is finished. */
  suggestedName: string;
  clockOffset: number;
}

/** Live counts change many times a second, and the copy need not follow each. */
const FEEDS_SAVED_EVERY_MS = 1000;

/** Opens the app from what the device remembers, before the network has answered. */
export async function restoreDeviceCopy(): Promise<void> {
  const [signedIn, saved, savedFeeds, savedDraft] = await Promise.all([
    sessionVault.read(),
    deviceCache.get<SavedAccount>('account'),
    deviceCache.get<FeedsSnapshot>('feeds'),
    deviceCache.get<SavedDraft>('draft'),
  ]);
  const account = saved && saved.me.id === signedIn?.userId ? saved : null;
  if (account) clock.offset = account.clockOffset;
  const me = account?.me ?? (signedIn && (await readProfile(signedIn.sessionToken).catch(() => null)));
  runInAction(() => {
    if (savedDraft) draft.restore(savedDraft);
    if (account && savedFeeds) feeds.restore(savedFeeds);
    session.begin(signedIn?.sessionToken ?? null, me, account?.suggestedName);
  });
}

/** Returns the functions that stop the saving. */
export function keepDeviceCopy(): (() => void)[] {
  const keep = (key: string, value: () => unknown, delay = 0): (() => void) =>
    reaction(value, latest => session.me && void deviceCache.set(key, latest), { delay, fireImmediately: true });
  return [
    keep('account', () => ({ me: session.me, suggestedName: session.suggestedName, clockOffset: clock.offset })),
    keep('feeds', () => feeds.snapshot, FEEDS_SAVED_EVERY_MS),
    keep('draft', () => draft.saved),
  ];
}

/** An expired sign-in keeps its draft, since the user did not choose to leave. */
export async function wipeDeviceCopy(keepDraft: boolean): Promise<void> {
  if (keepDraft) await Promise.all([deviceCache.remove('account'), deviceCache.remove('feeds')]);
  else await Promise.all([deviceCache.wipe(), photos.discardAll()]);
}
