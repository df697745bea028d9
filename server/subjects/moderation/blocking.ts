import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Block } from '../../../domain/wire/safety';
import { lockViewer, person } from '../accounts/people';
import { users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { partWays } from '../friends/friendships';
import { notFound, Refusal } from '../../core/refusal';
import { spendDailyCap } from '../quotas/allowances';
import { lockOthersPoll, lockViewerAndUser } from './locks';
import { blocks } from '../../schema/moderation';

const standingBlocksOf = (blockerId: string) => and(eq(blocks.blockerId, blockerId), isNull(blocks.liftedAt));

export async function blockUser(tx: Db, blockerId: string, userId: string, now: Date): Promise<void> {
  const blocker = await lockViewerAndUser(tx, blockerId, userId, 'block');
  const stored = await tx
    .insert(blocks)
    .values({ blockerId, userId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (stored.length === 0) return;
  await spendDailyCap(tx, blocker, 'blocks', now);
  await partWays(tx, blockerId, userId);
}

export async function blockAuthor(tx: Db, blockerId: string, pollId: string, now: Date): Promise<void> {
  const { authorId, audience } = await lockOthersPoll(tx, blockerId, pollId, 'block');
  if (authorId === null) throw new Refusal('invalid', 'The Daily Poll has no author to block.');
  if (audience === 'friends') return blockUser(tx, blockerId, authorId, now);

  // From here on nothing may depend on who the author is: a friend, or someone already blocked, costs the same.
  const blocker = await lockViewer(tx, blockerId);
  if (await tx.$count(blocks, and(standingBlocksOf(blockerId), eq(blocks.pollId, pollId)))) return;
  await spendDailyCap(tx, blocker, 'blocks', now);
  await tx.insert(blocks).values({ blockerId, authorId, pollId, createdAt: now });
}

export async function listBlocks(db: Db, blockerId: string): Promise<Block[]> {
  const rows = await db
    .select({ block: blocks, user: person })
    .from(blocks)
    .leftJoin(users, eq(users.id, blocks.userId))
    .where(and(standingBlocksOf(blockerId), or(isNull(blocks.userId), isNotNull(users.handle))))
    .orderBy(desc(blocks.createdAt), blocks.id);
  return rows.map(({ block, user }) => ({
    id: block.id,
    user: block.userId === null ? null : (user as Block['user']),
    createdAt: block.createdAt.toISOString(),
  }));
}

export async function unblock(db: Db, blockerId: string, id: string, now: Date): Promise<void> {
  const own = and(standingBlocksOf(blockerId), eq(blocks.id, id));
  const [block] = await db.select().from(blocks).where(own);
  if (!block) throw notFound();
  await (block.userId === null ? db.update(blocks).set({ liftedAt: now }).where(own) : db.delete(blocks).where(own));
}
