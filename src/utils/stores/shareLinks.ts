import type { Poll } from '../../../domain/wire/polls';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { shareLink } from '../platform/share';
import { appConfig } from './appConfig';
import { notices } from './notices';
import { session } from './session';

/** Nothing is awaited before the sheet opens: a browser allows it only straight after a tap. */
async function share(message: string, path: string): Promise<void> {
  const url = `${(appConfig.value?.publicUrl ?? SERVER_ADDRESS).replace(/\/$/, '')}${path}`;
  const result = await shareLink({ message, url });
  if (result === 'copied') notices.show('Link copied', 'success');
  if (result === 'failed') notices.show(`Couldn't share. The link is ${url}`, 'error');
}

/** A public poll's link and words are the same whoever shares it, so that sharing does not name its author. */
export function sharePoll({ id, audience, isMine }: Poll): Promise<void> {
  return audience === 'friends' && isMine
    ? share("I'm in a pickle. Help me decide:", `/p/${id}?from=${session.me?.handle}`)
    : share('A or B? Help settle this pickle:', `/p/${id}`);
}

export function shareInvite(): Promise<void> {
  return share('Be my friend on Quick Poll and help me decide things:', `/u/${session.me?.handle}`);
}
