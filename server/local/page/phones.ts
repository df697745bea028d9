import { eq, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { sessions, users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { signInAs, type TestAccount } from '../samples/accounts';

/** A browser has no FCM token, so this signs the account in on one more device that has. */
export async function connectPhone(app: FastifyInstance, { id, sub }: TestAccount): Promise<void> {
  const api = await signInAs(app, sub);
  await api('PUT /me/push-token', { body: { token: `stand-in-phone-${id}` } });
}

/** The handle that each registered push token belongs to. */
export async function phoneOwners(db: Db): Promise<Map<string | null, string | null>> {
  const phones = await db
    .select({ token: sessions.pushToken, handle: users.handle })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isNotNull(sessions.pushToken));
  return new Map(phones.map(({ token, handle }) => [token, handle]));
}
