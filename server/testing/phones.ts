import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Client } from './client';
import type { useServer } from './testServer';

/** Gives the test server's people phones, and reads what reached them. */
export function phonesOn(server: ReturnType<typeof useServer>) {
  async function connect(client: Client, pushToken: string = randomUUID()) {
    await client.ok('PUT', '/me/push-token', { token: pushToken });
    return Object.assign(client, {
      pushToken,
      /** The pushes of a type that reached this phone, once all due work is done. */
      async heard(type: string) {
        await server.advance();
        const { pushes } = await server.visitor.get('/local/pushes');
        return pushes.filter((push: any) => push.token === pushToken && push.data.type === type);
      },
    });
  }

  return {
    connect,
    signUp: async (profile?: object) => connect(await server.signUp(profile)),
    /** More people than sign-up could make in a test's time. Each one's push token is the name and their id. */
    async crowd(name: string, size: number, timeZone = 'UTC') {
      await server.db.execute(sql`
        with people as (
          insert into users (handle, display_name, time_zone, created_at)
          select ${name} || n, ${name}, ${timeZone}, now() from generate_series(1, ${size}::int) n returning id)
        insert into sessions (token_hash, user_id, push_token, created_at, expires_at)
        select id, id, ${name} || id, now(), now() + interval '1 year' from people`);
      return {
        follow: (poll: { id: string }) =>
          server.db.execute(sql`
            insert into follows (poll_id, user_id) select ${poll.id}, id from users where display_name = ${name}`),
        reached: (type: string) =>
          server.standIns.fcm
            .pushes()
            .filter(push => push.token.startsWith(name) && push.data.type === type)
            .map(push => push.token),
      };
    },
  };
}
