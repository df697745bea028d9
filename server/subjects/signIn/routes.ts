import { eq } from 'drizzle-orm';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import type { Keys } from '../../core/secrets';
import type { AppleId } from '../../services/appleId/appleId';
import { endSessions, type Sessions } from '../../sessions/sessions';
import { sessions as sessionRows } from '../../schema/accounts';
import { applyAccountEvent } from './accountEvents';
import { admit } from './admit';
import { keepCode } from './grants';
import { issueNonce, spendNonce } from './nonces';

interface Needs {
  db: Db;
  clock: Clock;
  keys: Keys;
  sessions: Sessions;
  appleId: AppleId;
}

export function signInRoutes(route: Route, { db, clock, keys, sessions, appleId }: Needs): void {
  route('POST /auth/nonce', async () => ({ nonce: await issueNonce(db, clock.now()) }));

  route('POST /auth/apple', async ({ body: { identityToken, nonce, authorizationCode: code } }) => {
    const identity = await appleId.verifyIdentity(identityToken, nonce);
    const now = clock.now();
    return db.transaction(async tx => {
      await spendNonce(tx, nonce, now);
      const { id: userId, handle } = await admit(tx, keys, identity, now);
      if (code) await keepCode(tx, keys.appleTokens, { ...identity, userId, code }, now);
      return { userId, sessionToken: await sessions.begin(tx, userId), isNew: handle === null };
    });
  });

  route('POST /auth/sign-out', async ({ viewer }) => {
    await endSessions(db, viewer.id, eq(sessionRows.tokenHash, viewer.tokenHash));
    return {};
  });

  route('POST /auth/apple/notifications', async ({ body }) => {
    await applyAccountEvent(db, await appleId.verifyNotification(body.payload), clock.now());
    return {};
  });
}
