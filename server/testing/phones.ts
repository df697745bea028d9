import { randomUUID } from 'node:crypto';
import type { Client } from './client';
import { addCrowd } from './crowd';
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
    async crowd(name: string, size: number, timeZone = 'UTC') {
      return {
        ...(await addCrowd(server.db, name, size, timeZone)),
        reached: (type: string) =>
          server.standIns.fcm
            .pushes()
            .filter(push => push.token.startsWith(name) && push.data.type === type)
            .map(push => push.token),
      };
    },
  };
}
