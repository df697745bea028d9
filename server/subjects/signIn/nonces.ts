import { randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { after, MINUTE } from '../../core/clock';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { plainHash } from '../../core/secrets';
import { nonces } from '../../schema/accounts';

const LIFETIME = 10 * MINUTE;

export async function issueNonce(db: Db, now: Date): Promise<string> {
  const nonce = randomBytes(24).toString('base64url');
  await db.insert(nonces).values({ hash: plainHash(nonce), expiresAt: after(now, LIFETIME) });
  return nonce;
}

export async function spendNonce(tx: Db, nonce: string, now: Date): Promise<void> {
  const spent = await tx
    .delete(nonces)
    .where(and(eq(nonces.hash, plainHash(nonce)), gt(nonces.expiresAt, now)))
    .returning();
  if (spent.length === 0)
    throw new Refusal('unauthorized', 'That sign-in took too long, or was already used. Try again.');
}
