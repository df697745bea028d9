import type { Poll } from '../../../domain/wire/polls';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { shareLink } from '../platform/share';
import type { ShareResult } from '../platform/share/types';
import { appConfig } from './appConfig';
import { notices } from './notices';
import { pushes } from './pushes';
import { session } from './session';

const HELP_ME = "I'm in a pickle. Help me decide:";

const linkTo = (path: string): string => `${(appConfig.value?.publicUrl ?? SERVER_ADDRESS).replace(/\/$/, '')}${path}`;

/** Nothing is awaited before the sheet opens: a browser allows it only soon after a tap. */
async function share(message: string, url: string): Promise<ShareResult> {
  const result = await shareLink({ message, url });
  if (result === 'copied') notices.show('Link copied', 'success');
  if (result === 'failed') notices.show(`Couldn't share. The link is ${url}`, 'error');
  return result;
}

/** For a link that brings friends, whose requests and votes the user will want to hear of. */
async function invite(message: string, url: string): Promise<ShareResult> {
  const result = await share(message, url);
  if (result === 'shared' || result === 'copied') void pushes.offer();
  return result;
}

/** A public poll's link and words are the same whoever shares it, so that sharing does not name its author. */
export function sharePoll({ id, audience, isMine }: Poll): Promise<ShareResult> {
  return audience === 'friends' && isMine
    ? invite(HELP_ME, linkTo(`/p/${id}?from=${session.me?.handle}`))
    : share('A or B? Help settle this pickle:', linkTo(`/p/${id}`));
}

export function shareInvitation(url: string): Promise<ShareResult> {
  return invite(HELP_ME, url);
}

export function shareInvite(): Promise<ShareResult> {
  return invite('Be my friend on Quick Poll and help me decide things:', linkTo(`/u/${session.me?.handle}`));
}
