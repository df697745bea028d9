import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { id } from '../../domain/wire/common';
import { DAY, SECOND } from '../core/clock';
import type { StandIns } from './startStandIns';

const name = z.string().regex(/^[^\0\p{Surrogate}]{1,255}$/u, 'Use 1 to 255 characters.');
const appleToken = z.object({ sub: name, nonce: name, email: name.optional() });
const purchase = z.object({ userId: id, platform: z.enum(['ios', 'android']) });
const clockMove = z.object({
  advanceSeconds: z
    .number()
    .min(0)
    .max((3650 * DAY) / SECOND),
});

/** What a phone would get from Apple, the stores and FCM, and a way to move time. */
export function localRoutes(
  server: FastifyInstance,
  standIns: StandIns,
  advanceClock: (seconds: number) => Promise<Date>,
): void {
  const app = server.withTypeProvider<ZodTypeProvider>();

  app.post('/local/apple-token', { schema: { body: appleToken } }, ({ body }) => standIns.appleId.signIn(body));

  app.post('/local/purchase', { schema: { body: purchase } }, async ({ body }) => {
    const store = body.platform === 'ios' ? standIns.appStore : standIns.play;
    return { receipt: await store.purchase(body.userId) };
  });

  app.post('/local/clock', { schema: { body: clockMove } }, async ({ body }, reply) => {
    const now = await advanceClock(body.advanceSeconds);
    reply.header('x-server-time', now.getTime());
    return { now };
  });

  app.get('/local/pushes', async () => ({ pushes: standIns.fcm.pushes() }));
}
