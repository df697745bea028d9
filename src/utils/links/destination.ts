import type { QuotaKind } from '../../../domain/plans';
import type { PushData } from '../../../domain/pushes';

export type PaywallReason = QuotaKind | 'duration' | 'voters';

export type Destination =
  | { screen: 'Poll'; pollId: string; from?: string; offerShare?: boolean }
  | { screen: 'Invite'; handle: string }
  | { screen: 'Paywall'; reason?: PaywallReason }
  | { screen: 'Home' | 'Friends' | 'DeleteAccount' };

const LINK = /^(?:quickpoll:\/\/\/?|https?:\/\/[^/]+\/(?:app\/)?)([^?#]*?)\/?(\?[^#]*)?(?:#.*)?$/i;

/** Where a share, invite or deletion link leads. React Native's URL cannot parse the app's own scheme. */
export function destinationOfLink(url: string): Destination | null {
  const [, path = '', query = ''] = LINK.exec(url) ?? [];
  const pollId = /^p\/([\w-]+)$/.exec(path)?.[1]?.toLowerCase();
  const from = /[?&]from=(\w+)(?:&|$)/.exec(query)?.[1]?.toLowerCase();
  const handle = /^u\/@?(\w+)$/.exec(path)?.[1]?.toLowerCase();
  if (pollId) return { screen: 'Poll', pollId, from };
  if (handle) return { screen: 'Invite', handle };
  return path === 'delete-account' ? { screen: 'DeleteAccount' } : null;
}

export function destinationOfPush({ type, pollId }: PushData): Destination {
  if (type === 'request') return { screen: 'Friends' };
  return pollId ? { screen: 'Poll', pollId, offerShare: type === 'nudge' } : { screen: 'Home' };
}
