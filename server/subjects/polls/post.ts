import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import { planFor, quotaForPoll } from '../../../domain/plans';
import { STATUSES } from '../../../domain/poll';
import type { NewPoll } from '../../../domain/wire/polls';
import { isPro, lockViewer } from '../accounts/people';
import { after, HOUR, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { attachPhoto } from '../media/photos';
import { refuseOffensive } from '../wordFilter/refuseOffensive';
import { announce } from '../notifications/announce';
import { limitReached } from '../quotas/allowances';
import { spendQuota } from '../quotas/quotas';
import { polls } from '../../schema/polls';
import { contentToStore, wordsOf } from './content';
import { noteListed } from './noting';

const SHARE_OF_TIME_BEFORE_NUDGE = 0.75;

const POLLS_PER_HOUR = 60;

interface Post {
  authorId: string;
  poll: NewPoll;
  idempotencyKey: string | undefined;
}

/** Deleted polls count, so the limit cannot be reset. Naming every status lets the author's index find the hour. */
async function refuseFlood(tx: Db, authorId: string, now: Date): Promise<void> {
  const [oldest] = await tx
    .select({ createdAt: polls.createdAt })
    .from(polls)
    .where(
      and(eq(polls.authorId, authorId), inArray(polls.status, [...STATUSES]), gt(polls.createdAt, after(now, -HOUR))),
    )
    .orderBy(desc(polls.createdAt))
    .offset(POLLS_PER_HOUR - 1)
    .limit(1);
  if (!oldest) return;
  const message = `That's the limit of ${POLLS_PER_HOUR} polls an hour. Try again a little later.`;
  throw limitReached(message, after(oldest.createdAt, HOUR), now);
}

/** Returns the id of the new poll, or of the one that this key already made. */
export async function postPoll(db: Db, clock: Clock, { authorId, poll, idempotencyKey }: Post): Promise<string> {
  const { optionA, optionB, audience, category, durationMinutes } = poll;
  const content = contentToStore(poll);
  const { photoA, photoB } = content;
  if (audience === 'public') refuseOffensive(wordsOf(content));

  return db.transaction(async tx => {
    const author = await lockViewer(tx, authorId);
    if (idempotencyKey) {
      const [posted] = await tx
        .select({ id: polls.id })
        .from(polls)
        .where(and(eq(polls.authorId, authorId), eq(polls.idempotencyKey, idempotencyKey)));
      if (posted) return posted.id;
    }

    const now = clock.now();
    if (!planFor(isPro(author, now)).durations.includes(durationMinutes)) {
      throw new Refusal('quota', 'That duration needs a subscription. Free polls run for 1 hour or 24 hours.', {
        field: 'durationMinutes',
      });
    }
    await refuseFlood(tx, authorId, now);
    const id = randomUUID();
    if (photoA) await attachPhoto(tx, authorId, photoA, { optionAOf: id }, 'optionA');
    if (photoB) await attachPhoto(tx, authorId, photoB, { optionBOf: id }, 'optionB');
    await spendQuota(tx, author, quotaForPoll(optionA, optionB), now);

    await tx.insert(polls).values({
      ...content,
      id,
      authorId,
      idempotencyKey,
      audience,
      category,
      durationMinutes,
      createdAt: now,
      nudgeAt: after(now, durationMinutes * MINUTE * SHARE_OF_TIME_BEFORE_NUDGE),
      closesAt: after(now, durationMinutes * MINUTE),
    });
    await noteListed(tx, [{ authorId, audience }]);
    if (audience === 'friends') await announce(tx, [{ type: 'friendPost', pollId: id }], now);
    return id;
  });
}
