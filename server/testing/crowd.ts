import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/** More people with phones than sign-up could make in a test's time. Each push token starts with the name. */
export async function addCrowd(db: Db, name: string, size: number, timeZone: string) {
  await db.execute(sql`
    with people as (
      insert into users (handle, display_name, time_zone, created_at)
      select ${name} || n, ${name}, ${timeZone}, now() from generate_series(1, ${size}::int) n returning id)
    insert into sessions (token_hash, user_id, push_token, created_at, expires_at)
    select id, id, ${name} || id, now(), now() + interval '1 year' from people`);
  return {
    follow: (poll: { id: string }) =>
      db.execute(
        sql`insert into follows (poll_id, user_id) select ${poll.id}, id from users where display_name = ${name}`,
      ),
  };
}
