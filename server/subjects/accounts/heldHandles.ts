import { and, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import { after, DAY } from '../../core/clock';
import { plainHash } from '../../core/secrets';
import type { Db } from '../../db/database';
import { heldHandles, users } from '../../schema/accounts';

/** Long enough for the invite links in old chats to go out of use. */
const HELD_FOR = 30 * DAY;
const MOST_HELD = 3;

/** Keeps a handle that a locked user has given up. Their oldest hold makes room for it if need be. */
export async function holdHandle(tx: Db, userId: string, handle: string, now: Date): Promise<void> {
  const hash = plainHash(handle);
  const hold = { userId, expiresAt: after(now, HELD_FOR) };
  await tx
    .insert(heldHandles)
    .values({ hash, ...hold })
    .onConflictDoUpdate({ target: heldHandles.hash, set: hold });
  const surplus = tx
    .select({ hash: heldHandles.hash })
    .from(heldHandles)
    .where(and(eq(heldHandles.userId, userId), ne(heldHandles.hash, hash)))
    .orderBy(desc(heldHandles.expiresAt))
    .offset(MOST_HELD - 1);
  await tx.delete(heldHandles).where(inArray(heldHandles.hash, surplus));
}

/** Call it before the user's handle is cleared. From then on nobody can take these handles until they expire. */
export async function holdHandlesOfDeleted(tx: Db, userId: string, now: Date): Promise<void> {
  const [user] = await tx.select({ handle: users.handle }).from(users).where(eq(users.id, userId)).for('no key update');
  if (user?.handle) await holdHandle(tx, userId, user.handle, now);
  await tx.update(heldHandles).set({ userId: null }).where(eq(heldHandles.userId, userId));
}

/** Ends the user's own hold on a handle, and says whether they had one. */
export async function takeBack(tx: Db, userId: string, handle: string, now: Date): Promise<boolean> {
  const own = and(
    eq(heldHandles.hash, plainHash(handle)),
    eq(heldHandles.userId, userId),
    gt(heldHandles.expiresAt, now),
  );
  return (await tx.delete(heldHandles).where(own).returning()).length > 0;
}

export async function heldAmong(db: Db, handles: string[], now: Date): Promise<string[]> {
  const held = await db
    .select({ hash: heldHandles.hash })
    .from(heldHandles)
    .where(and(inArray(heldHandles.hash, handles.map(plainHash)), gt(heldHandles.expiresAt, now)));
  return handles.filter(handle => held.some(({ hash }) => hash === plainHash(handle)));
}
