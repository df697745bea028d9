import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Client } from './client';

const recorded = (kind: string) => readFileSync(new URL(`releases/1.0.0.${kind}`, import.meta.url), 'utf8');

/** What release 1.0.0 wrote and answered, as scripts/recordRelease.ts kept it. */
export const EARLIER = {
  ...(JSON.parse(recorded('json')) as {
    secret: string;
    now: string;
    people: Record<'ada' | 'ben' | 'cyd' | 'dee', { id: string; token: string; answers: Record<string, any> }>;
    polls: Record<'closed' | 'photos' | 'blocked' | 'open' | 'hidden' | 'deleted', string>;
    photos: Record<'avatar' | 'sideways' | 'wide', string>;
    files: Record<string, string>;
  }),
  /** Its whole database. Run it on a connection that is then closed, since it changes session settings. */
  sql: recorded('sql'),
};

/** Its photos, and the consents that the Apple stand-in had recorded. */
export function writeEarlierFiles(dataDir: string) {
  for (const [name, base64] of Object.entries(EARLIER.files)) {
    mkdirSync(dirname(join(dataDir, name)), { recursive: true });
    writeFileSync(join(dataDir, name), base64, 'base64');
  }
}

/** Its people, with the sign-ins that it gave them. */
export function earlierPeople(url: string) {
  const clients = Object.entries(EARLIER.people).map(([name, { id, token }]) => [
    name,
    Object.assign(new Client(url, token), { id }),
  ]);
  return Object.fromEntries(clients) as Record<keyof typeof EARLIER.people, Client>;
}
