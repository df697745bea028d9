import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { after, DAY, type Clock } from '../core/clock';
import type { Database, Db } from '../db/database';
import { statement } from '../db/statement';
import { Refusal } from '../core/refusal';
import { lastSignOut, sessions, users } from '../schema/accounts';
import { issueToken, readToken, type Bearer } from './tokens';

const LIFETIME = 90 * DAY;

/** Someone who is signed in. */
export interface Viewer {
  id: string;
  tokenHash: string;
  isSetUp: boolean;
}

export interface Sessions {
  begin(tx: Db, userId: string): Promise<string>;
  readHeader(authorization: string | undefined): Bearer | null;
  /** Refuses a sign-in that has ended, and prolongs one that has not. */
  resume(bearer: Bearer): Promise<Viewer>;
}

export const signedOut = (): Refusal => new Refusal('unauthorized', 'Your sign-in has ended. Sign in again.');
export const setupRequired = (): Refusal => new Refusal('setup_required', 'Choose a name and a handle first.');

export function isLiveSession(tokenHash: SQLWrapper, now: SQLWrapper): SQL {
  return sql`${sessions.tokenHash} = ${tokenHash} and ${sessions.expiresAt} > ${now}`;
}

/** True once a day, so that using a sign-in rarely writes. */
export function isDueForRenewal(now: SQLWrapper): SQL {
  return sql`${sessions.expiresAt} <= ${now}::timestamptz + ${sql.raw(`interval '${LIFETIME - DAY} ms'`)}`;
}

const findSession = statement<{ tokenHash: string; now: Date }, { isSetUp: boolean; renew: boolean }>(
  'find_session',
  sql`select ${users.handle} is not null as "isSetUp", ${isDueForRenewal(sql.placeholder('now'))} as renew
      from ${sessions} join ${users} on ${users.id} = ${sessions.userId}
      where ${isLiveSession(sql.placeholder('tokenHash'), sql.placeholder('now'))}`,
);

export function createSessions({ db }: Database, clock: Clock, key: Buffer): Sessions {
  return {
    async begin(tx, userId) {
      const { token, tokenHash } = issueToken(key, userId);
      const now = clock.now();
      await tx.insert(sessions).values({ tokenHash, userId, createdAt: now, expiresAt: after(now, LIFETIME) });
      return token;
    },

    readHeader: authorization => (authorization ? readToken(key, authorization.replace(/^Bearer +/i, '')) : null),

    async resume({ userId, tokenHash }) {
      const now = clock.now();
      const [session] = await findSession(db, { tokenHash, now });
      if (!session) throw signedOut();
      if (session.renew) {
        await db
          .update(sessions)
          .set({ expiresAt: after(now, LIFETIME) })
          .where(eq(sessions.tokenHash, tokenHash));
      }
      return { id: userId, tokenHash, isSetUp: session.isSetUp };
    },
  };
}

/** Ends a user's sign-ins, or those that `only` picks, with their push tokens and their sockets in every process. */
export async function endSessions(db: Db, userId: string, only?: SQL): Promise<void> {
  await db.transaction(async tx => {
    await tx.delete(sessions).where(and(eq(sessions.userId, userId), only));
    await tx
      .insert(lastSignOut)
      .values({})
      .onConflictDoUpdate({ target: lastSignOut.only, set: { mark: sql`default` } });
  });
}
