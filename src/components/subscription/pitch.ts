import { clock } from '../../utils/api/clock';
import { formatResetTime } from '../../utils/format/time';
import type { PaywallReason } from '../../utils/links/destination';
import { quotaOf } from '../../utils/stores/quota';

interface Pitch {
  title: string;
  detail: string;
}

const GENERAL: Pitch = { title: 'Get out of every pickle', detail: 'Ask more, swipe more, and see who picked what.' };

const USED_UP = {
  textPolls: "You've used today's text polls",
  photoPolls: "You've used this week's photo poll",
  quickPickVotes: "You've used today's Quick Pick votes",
};

/** Says why the paywall opened, and when waiting would do instead. */
export function pitchFor(reason: PaywallReason | undefined): Pitch {
  if (!reason) return GENERAL;
  if (reason === 'voters') return { title: 'Who picked what?', detail: 'Pro names every voter on your polls.' };
  if (reason === 'duration') return { title: 'Set your own pace', detail: 'Pro polls run from 5 minutes to 3 days.' };
  const quota = quotaOf(reason);
  if (!quota || quota.remaining !== 0) return GENERAL;
  return { title: USED_UP[reason], detail: `More ${formatResetTime(quota.resetsAt, clock.read())}.` };
}
