import { useEffect, useMemo } from 'react';
import { cleanHandle } from '../../../domain/handle';
import { CONTACTS_PER_LOOKUP } from '../../../domain/limits';
import type { Person } from '../../../domain/wire/friends';
import { api } from '../api/client';
import { readContactEmails } from '../platform/contacts';
import { Remote } from './Remote';

const TYPING_PAUSE_MS = 250;

/** People whose handle starts with what was typed. Null while that is blank. */
export function useHandleSearch(typed: string, pauseMs = TYPING_PAUSE_MS): Remote<Person[]> | null {
  const handle = cleanHandle(typed);
  const search = useMemo(
    () => (handle ? new Remote(async () => (await api('GET /users', { query: { handle } })).users) : null),
    [handle],
  );
  useEffect(() => {
    const timer = setTimeout(() => search?.load(), pauseMs);
    return () => clearTimeout(timer);
  }, [search, pauseMs]);
  return search;
}

export type ContactMatches = { kind: 'matched'; people: Person[] } | { kind: 'denied' | 'failed' };

/** Call only once the user has agreed to the upload. */
export async function matchContacts(): Promise<ContactMatches> {
  const contacts = await readContactEmails();
  if (contacts.kind !== 'granted') return contacts;
  const emails = contacts.emails.filter(email => email.length <= 320);
  const people = new Map<string, Person>();
  while (emails.length > 0) {
    const { users } = await api('POST /contacts/matches', { body: { emails: emails.splice(0, CONTACTS_PER_LOOKUP) } });
    for (const user of users) people.set(user.id, user);
  }
  return { kind: 'matched', people: [...people.values()] };
}
