import { and, eq } from 'drizzle-orm';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import { notFound, Refusal } from '../../core/refusal';
import { noteChange } from '../../db/changes';
import type { Db } from '../../db/database';
import { follows, polls } from '../../schema/polls';
import { lockViewer } from '../accounts/people';
import { isDismissed } from '../visibility/feedConditions';
import { readPoll } from './readPolls';

export async function follow(tx: Db, userId: string, pollId: string): Promise<void> {
  // Holds the close back, so an accepted follow always gets the result.
  await tx.select({ id: polls.id }).from(polls).where(eq(polls.id, pollId)).for('key share');
  const { status, isFollowing } = await readPoll(tx, userId, pollId);
  if (status === 'deleted') throw notFound();
  if (status === 'closed' && !isFollowing) throw new Refusal('closed', POLL_CLOSED_MESSAGE);
  await lockViewer(tx, userId);
  if (await tx.$count(polls, and(eq(polls.id, pollId), isDismissed(userId)))) {
    throw new Refusal('forbidden', "You reported or blocked this poll, so you won't be sent its result.");
  }
  await tx.insert(follows).values({ pollId, userId }).onConflictDoNothing();
  await noteChange(tx, [userId], ['votes']);
}

/** Works on a poll that the user can no longer see, and answers the same for one that never existed. */
export async function unfollow(tx: Db, userId: string, pollId: string): Promise<void> {
  await tx.delete(follows).where(and(eq(follows.pollId, pollId), eq(follows.userId, userId)));
  await noteChange(tx, [userId], ['votes']);
}
