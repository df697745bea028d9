import { useEffect, useMemo, useState } from 'react';
import { CONTACTS_PER_LOOKUP } from '../../../domain/limits';
import type { Person } from '../../../domain/wire/friends';
import { api } from '../api/client';
import { Remote } from './Remote';
import { useCurrent } from './useCurrent';

const TYPING_PAUSE_MS = 250;

async function search(handles: string[]): Promise<Person[]> {
  const spellings = await Promise.all(handles.map(handle => api('GET /users', { query: { handle } })));
  return spellings.flatMap(({ users }) => users);
}

/** People whose handle starts with one of these. With none, it finds nobody and asks nothing of the server. */
export function useHandleSearch(handles: string[], pauseMs = TYPING_PAUSE_MS): Remote<Person[]> {
  const key = handles.join();
  const results = useMemo(() => new Remote(() => search(key ? key.split(',') : []), ['blocks']), [key]);
  const [pausedOn, setPausedOn] = useState<Remote<Person[]> | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(results), pauseMs);
    return () => clearTimeout(timer);
  }, [results, pauseMs]);
  useCurrent(pausedOn);
  return results;
}

/** Call only once the user has agreed to the upload. */
export async function matchContacts(emails: string[]): Promise<Person[]> {
  const people = new Map<string, Person>();
  for (let from = 0; from < emails.length; from += CONTACTS_PER_LOOKUP) {
    const body = { emails: emails.slice(from, from + CONTACTS_PER_LOOKUP) };
    for (const user of (await api('POST /contacts/matches', { body })).users) people.set(user.id, user);
  }
  return [...people.values()];
}
