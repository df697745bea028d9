import { expect, test } from 'vitest';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { addPeople, at } from './support/people';
import { risen } from './support/progress';
import { rawConnection } from './support/rawConnection';
import { useSite } from './support/site';
import { productionStage, startTraffic } from './support/traffic';

const site = useSite();

test('processes are replaced under load: every stored vote was acknowledged, and no push is lost', async () => {
  const servers = await Promise.all([site.serve(), site.serve()]);
  const traffic = startTraffic(await productionStage(site, servers));

  for (const turn of [0, 1, 0, 1] as const) {
    await risen(() => site.pushes().length);
    expect(await servers[turn].kill('SIGTERM')).toBe(0);
    servers[turn] = await site.serve();
  }

  expect(await traffic.stop()).toEqual(['no answer']);
  await expectNothingLost(site);
  const acknowledged = new Set(site.ledger.acknowledged.map(vote => vote.voterId + vote.pollId));
  expect(await site.sql('select from votes')).toHaveLength(acknowledged.size);
  expect(errorsLogged(site)).toEqual([]);
});

test('a stop finishes the requests under way, and waits for no idle connection or silent phone', async () => {
  const server = await site.serve();
  const [author, voter] = await addPeople(site, server, 2);
  const poll = await author.post();
  const socket = await author.connect();
  const parting = new Promise(resolve => socket.on('disconnect', resolve));
  const unused = await rawConnection(server);
  const keptAlive = await rawConnection(server, 'GET /health HTTP/1.1');
  const silentPhone = await rawConnection(
    server,
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
    'Connection: Upgrade',
    'Upgrade: websocket',
    'Sec-WebSocket-Version: 13',
    'Sec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==',
  );
  await expect.poll(keptAlive.received).toContain('200 OK');
  await expect.poll(silentPhone.received).toContain('101 Switching');

  const { voting } = await site.holding(`select from polls where id = '${poll.id}' for update`, async () => {
    const voting = site.ledger.vote(voter, poll);
    await expect.poll(site.lockWaits).toBe(1);
    server.signal('SIGTERM');
    await expect.poll(() => [unused, keptAlive, silentPhone].map(one => one.closed)).toEqual([true, true, true]);
    await expect(rawConnection(server)).rejects.toThrow('ECONNREFUSED');
    return { voting };
  });

  expect((await voting).status).toBe(200);
  // This reason, unlike "io server disconnect", makes the app reconnect.
  expect(await parting).toBe('transport close');
  expect(await server.exited).toBe(0);
  expect(server.logs().filter(line => line.level >= 40)).toEqual([]);
  expect(await at(await site.serve(), voter).get(`/polls/${poll.id}`)).toMatchObject({ myVote: 'A' });
  await expectNothingLost(site);
});

test('a request that never finishes arriving is cut off, and the stop still ends well', async () => {
  const server = await site.serve();
  const stalled = await rawConnection(
    server,
    'POST /auth/apple HTTP/1.1',
    'Content-Type: application/json',
    'Content-Length: 100',
    'Expect: 100-continue',
  );
  await expect.poll(stalled.received).toContain('100 Continue');

  expect(await server.kill('SIGTERM')).toBe(0);
  expect(server.logs().filter(line => line.level >= 40)).toMatchObject([{ connections: 1 }]);
});
