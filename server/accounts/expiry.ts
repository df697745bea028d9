import { inArray, lte } from 'drizzle-orm';
import { MINUTE, type Clock } from '../clock';
import type { Db } from '../db/database';
import type { Job } from '../jobs/jobs';
import { nonces, sessions } from './tables';

const CHUNK = 1000;

export function expiryJobs(db: Db, clock: Clock): Job[] {
  const kinds = [
    { name: 'forget nonces', table: nonces, key: nonces.hash },
    { name: 'forget sessions', table: sessions, key: sessions.tokenHash },
  ];
  return kinds.map(({ name, table, key }) => ({
    name,
    idleMs: MINUTE,
    async run() {
      const expired = db
        .select({ key })
        .from(table)
        .where(lte(table.expiresAt, clock.now()))
        .limit(CHUNK)
        .for('update', { skipLocked: true });
      return (await db.delete(table).where(inArray(key, expired)).returning({ key })).length > 0;
    },
  }));
}
