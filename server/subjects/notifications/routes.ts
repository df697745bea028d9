import { and, eq, ne, sql } from 'drizzle-orm';
import { sessions } from '../../schema/accounts';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';

/** Gives the token to one sign-in, and takes it from whichever had it. */
async function registerPushToken(db: Db, sessionHash: string, pushToken: string): Promise<void> {
  await db.transaction(async tx => {
    // Two sign-ins that register a new token at once have no row to queue on.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`);
    await tx
      .update(sessions)
      .set({ pushToken: null })
      .where(and(eq(sessions.pushToken, pushToken), ne(sessions.tokenHash, sessionHash)));
    await tx.update(sessions).set({ pushToken }).where(eq(sessions.tokenHash, sessionHash));
  });
}

export function pushRoutes(route: Route, { db }: { db: Db }): void {
  route('PUT /me/push-token', async ({ viewer, body }) => {
    await registerPushToken(db, viewer.tokenHash, body.token);
    return {};
  });
}
