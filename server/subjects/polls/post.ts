import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { planFor, quotaForPoll } from '../../../domain/plans';
import type { NewPoll, Option } from '../../../domain/wire/polls';
import { isPro, lockViewer } from '../accounts/people';
import { after, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { attachPhoto } from '../media/photos';
import { refuseOffensive } from '../wordFilter/refuseOffensive';
import { announce } from '../notifications/announce';
import { spendQuota } from '../quotas/quotas';
import { polls } from '../../schema/polls';

const SHARE_OF_TIME_BEFORE_NUDGE = 0.75;

const textOf = (option: Option): string | null => (option.kind === 'text' ? option.text : null);
const photoOf = (option: Option): string | null => (option.kind === 'photo' ? option.photoPath : null);

interface Post {
  authorId: string;
  poll: NewPoll;
  idempotencyKey: string | undefined;
}

/** Returns the id of the new poll, or of the one that this key already made. */
export async function postPoll(db: Db, clock: Clock, { authorId, poll, idempotencyKey }: Post): Promise<string> {
  const { optionA, optionB, audience, category, durationMinutes } = poll;
  const content = { question: poll.question || null, textA: textOf(optionA), textB: textOf(optionB) };
  const [photoA, photoB] = [photoOf(optionA), photoOf(optionB)];
  if (audience === 'public')
    refuseOffensive({ question: content.question, optionA: content.textA, optionB: content.textB });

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
    const id = randomUUID();
    if (photoA) await attachPhoto(tx, authorId, photoA, { optionAOf: id }, 'optionA');
    if (photoB) await attachPhoto(tx, authorId, photoB, { optionBOf: id }, 'optionB');
    await spendQuota(tx, author, quotaForPoll(optionA, optionB), now);

    await tx.insert(polls).values({
      ...content,
      id,
      authorId,
      idempotencyKey,
      photoA,
      photoB,
      audience,
      category,
      durationMinutes,
      createdAt: now,
      nudgeAt: after(now, durationMinutes * MINUTE * SHARE_OF_TIME_BEFORE_NUDGE),
      closesAt: after(now, durationMinutes * MINUTE),
    });
    if (audience === 'friends') await announce(tx, [{ type: 'friendPost', pollId: id }], now);
    return id;
  });
}
