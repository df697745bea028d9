import { afterAll, expect, test } from 'vitest';
import { serveOnLoopback } from '../local/standIns/loopback';
import { callService, Outage } from './trouble';

const service = await serveOnLoopback(app =>
  app.get<{ Params: { status: string } }>('/:status', ({ params }, reply) => reply.code(+params.status).send({})),
);
const call = (status: number, timeoutMs = 30_000) => callService('Google', `${service.url}/${status}`, { timeoutMs });

afterAll(() => service.close());

test.each([429, 500, 503])('an answer of %i is an outage', async status => {
  await expect(call(status)).rejects.toBeInstanceOf(Outage);
});

test.each([400, 401, 403, 404])("an answer of %i is the caller's to judge", async status => {
  expect(await call(status)).toMatchObject({ ok: false, status });
});

test('a call that hangs times out as an outage', async () => {
  service.setOutage('hang');
  const failure = await call(200, 50).catch(error => error);
  service.setOutage(null);
  expect(failure).toBeInstanceOf(Outage);
  expect(failure.message).toMatch(/^Google gave no answer: .*timeout/);
});
