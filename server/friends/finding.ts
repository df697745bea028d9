import { and, gte, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import { cleanHandle, HANDLE_CHARACTERS } from '../../domain/handle';
import { CONTACTS_PER_LOOKUP } from '../../domain/limits';
import type { Person } from '../../domain/wire/friends';
import { isMember, person } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { hasBlockedByName } from '../moderation/feedConditions';

const SEARCH_RESULTS = 20;

function findOthers(db: Db, viewerId: string, which: SQL | undefined, limit: number): Promise<Person[]> {
  return db
    .select(person)
    .from(users)
    .where(and(which, isMember, ne(users.id, viewerId), not(hasBlockedByName(viewerId, users.id))))
    .orderBy(users.handle)
    .limit(limit);
}

export async function searchHandles(db: Db, viewerId: string, typed: string): Promise<Person[]> {
  const prefix = cleanHandle(typed);
  if (!HANDLE_CHARACTERS.test(prefix)) return [];
  // A range has no wildcards. "~" sorts after every character of a handle.
  return findOthers(db, viewerId, and(gte(users.handle, prefix), lt(users.handle, `${prefix}~`)), SEARCH_RESULTS);
}

export function matchContacts(db: Db, viewerId: string, emailHashes: string[]): Promise<Person[]> {
  const matching = sql`${users.findableByContacts} and ${users.emailHash} = any(${sql.param(emailHashes)})`;
  return findOthers(db, viewerId, matching, CONTACTS_PER_LOOKUP);
}
