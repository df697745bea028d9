import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { PushType } from '../../../domain/pushes';
import { DAY, SECOND } from '../../core/clock';
import type { PollRow } from '../../schema/polls';
import type { Push } from '../../services/fcm/message';

/** FCM refuses a push over 4,096 bytes, and a question in emoji can be longer than that by itself. */
const MAX_QUOTED_BYTES = 600;
const KEEP_FOR_ABSENT_PHONE = 3 * DAY;

export interface Subject {
  type: PushType;
  /** Null for a friend request. */
  poll: PollRow | null;
  requestId: string | null;
  /** The recipient. */
  userId: string;
  /** Who asked to be friends, or who posted a friends-only poll. Never the author of a public poll. */
  senderName: string | null;
}

type Words = Pick<Push, 'title' | 'body'>;

function quote(text: string): string {
  if (Buffer.byteLength(text) <= MAX_QUOTED_BYTES) return text;
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (Buffer.byteLength(kept + character) > MAX_QUOTED_BYTES) break;
    kept += character;
  }
  return `${kept}…`;
}

const optionName = (text: string | null, letter: string): string => (text ? `“${quote(text)}”` : `Photo ${letter}`);
const bothOptions = (poll: PollRow): string => `${optionName(poll.textA, 'A')} or ${optionName(poll.textB, 'B')}?`;
const asked = (poll: PollRow): string => (poll.question ? quote(poll.question) : bothOptions(poll));

function verdict({ winner, votesA, votesB, textA, textB }: PollRow): string {
  if (winner === 'A') return `${optionName(textA, 'A')} wins, ${votesA}–${votesB}`;
  if (winner === 'B') return `${optionName(textB, 'B')} wins, ${votesB}–${votesA}`;
  return votesA === 0 ? 'Tie: nobody voted' : `Tie, ${votesA}–${votesB}`;
}

function wordsFor({ type, poll, userId, senderName }: Subject): Words {
  const name = senderName ? quote(senderName) : 'Someone';
  if (!poll) return { title: 'New friend request', body: `${name} wants to be your friend` };
  if (type === 'friendPost') return { title: name, body: 'A friend posted a new pickle' };
  if (type === 'daily') return { title: "Today's Daily Poll", body: `${asked(poll)}\n${bothOptions(poll)}` };
  if (type === 'nudge') {
    return { title: 'Your pickle needs votes', body: `${asked(poll)}\nShare it while there's still time.` };
  }
  const title = poll.authorId === userId ? 'Your result is in' : 'A pickle you follow has closed';
  return { title, body: `${asked(poll)}\n${verdict(poll)}` };
}

function lifeOf({ type, poll }: Subject, now: Date): number {
  // Google and Apple keep only the latest push for a phone that is offline, so a stored one would replace a result.
  if (type === 'daily') return 0;
  return poll && type !== 'result' ? poll.closesAt.getTime() - now.getTime() : KEEP_FOR_ABSENT_PHONE;
}

export function composePush(subject: Subject, now: Date): Omit<Push, 'token'> {
  const { type, poll, requestId } = subject;
  return {
    ...wordsFor(subject),
    data: poll ? { type, pollId: poll.id } : { type },
    ttlSeconds: Math.floor(lifeOf(subject, now) / SECOND),
    // A poll's result takes the place of its earlier push.
    collapseId: poll?.id ?? requestId!,
  };
}
