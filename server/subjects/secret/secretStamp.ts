import { asc, gt } from 'drizzle-orm';
import { deriveKeys, fingerprintOf, inheritanceKey, type Keys } from '../../core/secrets';
import { StartupError } from '../../core/startupError';
import type { Db } from '../../db/database';
import { tablesIn } from '../../db/stamp';
import { secretStamp } from '../../schema/operations';
import { appleGrants } from '../../schema/signIn';
import { seal, unseal, type Secret } from '../signIn/sealing';

/** What was hashed with these cannot be hashed again, since the words are gone. So they outlive their secret. */
type InheritedKeys = Pick<Keys, 'bans' | 'contacts'>;

export function sealInheritance(secret: string, { bans, contacts }: InheritedKeys): Promise<string> {
  const value = JSON.stringify({ bans: bans.toString('hex'), contacts: contacts.toString('hex') });
  return seal(inheritanceKey(secret), { value });
}

async function openInheritance(secret: string, sealed: string): Promise<InheritedKeys> {
  const { bans, contacts } = JSON.parse((await unseal(inheritanceKey(secret), sealed)).value);
  return { bans: Buffer.from(bans, 'hex'), contacts: Buffer.from(contacts, 'hex') };
}

/** Every stored Apple token, with its contents if this key opens it. */
export async function* appleTokens(db: Db, key: Buffer | null): AsyncGenerator<{ id: string; token: Secret | null }> {
  for (let reached: string | undefined; ;) {
    const grants = await db
      .select({ id: appleGrants.id, sealed: appleGrants.sealed })
      .from(appleGrants)
      .where(reached ? gt(appleGrants.id, reached) : undefined)
      .orderBy(asc(appleGrants.id))
      .limit(500);
    if (grants.length === 0) return;
    for (const { id, sealed } of grants) {
      reached = id;
      yield { id, token: key && (await unseal(key, sealed).catch(() => null)) };
    }
  }
}

/**
 * Whether this is the database's secret. One that release 1.0.0 left has no stamp, so its Apple tokens are asked.
 * It changes nothing, and works before the migrations have run.
 */
export async function isOwnSecret(db: Db, secret: string): Promise<boolean> {
  const tables = await tablesIn(db);
  const [stamp] = tables.includes('secret_stamp') ? await db.select().from(secretStamp) : [];
  if (stamp) return stamp.fingerprint === fingerprintOf(secret);
  if (!tables.includes('apple_grants')) return true;
  let hasTokens = false;
  for await (const { token } of appleTokens(db, deriveKeys(secret).appleTokens)) {
    if (token) return true;
    hasTokens = true;
  }
  return !hasTokens;
}

export async function expectOwnSecret(db: Db, secret: string): Promise<void> {
  if (await isOwnSecret(db, secret)) return;
  throw new StartupError(
    'SECRET is not the one that this database was used with, so its bans and Apple tokens could not be read. Set the right one, or change it on purpose with `quick-poll replace-secret`.',
  );
}

/** Of two first starts with different secrets, the slower is refused. */
export async function stampSecret(db: Db, secret: string): Promise<void> {
  await db
    .insert(secretStamp)
    .values({ fingerprint: fingerprintOf(secret) })
    .onConflictDoNothing();
  await expectOwnSecret(db, secret);
}

export async function readKeys(db: Db, secret: string): Promise<Keys> {
  const [stamp] = await db.select().from(secretStamp);
  return { ...deriveKeys(secret), ...(stamp?.inheritedKeys && (await openInheritance(secret, stamp.inheritedKeys))) };
}
