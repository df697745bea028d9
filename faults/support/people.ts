import { randomUUID } from 'node:crypto';
import { issueToken } from '../../server/sessions/tokens';
import { deriveKeys } from '../../server/core/secrets';
import { Client } from '../../server/testing/client';
import type { Site } from './site';

interface Server {
  url: string;
}

/** The same sign-in, talking to another process. */
export const at = ({ url }: Server, user: Client) => Object.assign(new Client(url), user, { url });

/** Far from midnight, so no quota resets during a test, and from 09:00, so no Daily Poll is pushed. */
function afternoonZone() {
  const hoursBehind = ((new Date().getUTCHours() - 15 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Signed-in members, written straight into the database. Each one's push token is their id. */
export async function addPeople(site: Pick<Site, 'sql' | 'secret'>, { url }: Server, count: number, plan = 'pro') {
  const key = deriveKeys(site.secret).sessions;
  const bearers = Array.from({ length: count }, () => issueToken(key, randomUUID()));
  const handleOf = (id: string) => `u${id.replaceAll('-', '').slice(0, 12)}`;
  const ids = bearers.map(bearer => bearer.userId);
  await site.sql(
    `with person as (select * from unnest($1::uuid[], $2::text[], $3::text[]) as given (id, handle, token_hash)),
     account as (
       insert into users (id, handle, display_name, time_zone, pro_expires_at, created_at)
       select id, handle, handle, $4, case when $5 = 'pro' then now() + interval '30 days' end, now() from person)
     insert into sessions (token_hash, user_id, push_token, created_at, expires_at)
     select token_hash, id, id, now(), now() + interval '90 days' from person`,
    [ids, ids.map(handleOf), bearers.map(bearer => bearer.tokenHash), afternoonZone(), plan],
  );
  return bearers.map(({ userId: id, token }) => Object.assign(new Client(url, token), { id, handle: handleOf(id) }));
}

/** Production runs on real time, so a poll is brought to its end in the database. */
export const makeDue = (site: Pick<Site, 'sql'>, ...polls: { id: string }[]) =>
  Promise.all(polls.map(({ id }) => site.sql('update polls set closes_at = now() where id = $1', [id])));
