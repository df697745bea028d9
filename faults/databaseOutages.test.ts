import { expect, test } from 'vitest';
import { A_POLL } from '../server/testing/client';
import { refusal } from '../server/testing/refusal';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { addPeople } from './support/people';
import { risen } from './support/progress';
import { startRelay } from './support/relay';
import { useSite } from './support/site';
import { productionStage, startTraffic } from './support/traffic';

const site = useSite();

test('PostgreSQL restarts and crashes under load, and the same process carries on, sockets included', async () => {
  const server = await site.serve();
  const [author, voter] = await addPeople(site, server, 2);
  const poll = await author.post();
  const socket = await author.connect();
  socket.watch(poll);
  const traffic = startTraffic(await productionStage(site, [server]));

  for (const mode of ['fast', 'immediate', 'fast', 'immediate'] as const) {
    await risen(() => site.ledger.acknowledged.length, 50);
    await risen(() => site.pushes().length);
    site.postgres.stop(mode);
    try {
      const refused = await voter.vote(poll);
      expect(refused).toMatchObject(refusal(503, 'unavailable'));
      expect(refused.headers.get('retry-after')).toBe('1');
      expect((await server.visitor.send('GET', '/health')).status).toBe(200);
      expect((await server.visitor.send('GET', '/ready')).status).toBe(503);
    } finally {
      site.postgres.start();
    }
    await expect.poll(async () => (await server.visitor.send('GET', '/ready')).status).toBe(200);
  }

  await site.ledger.vote(voter, poll);
  await expect.poll(() => socket.about(poll).at(-1)).toMatchObject({ votesA: 1 });
  expect(await traffic.stop()).toEqual(['unavailable']);
  await expectNothingLost(site, { crashed: true });
  expect(errorsLogged(site)).toEqual([]);
});

test('a transaction that the network leaves hanging is refused, and never finished by a later request', async () => {
  const relay = await startRelay(site.databaseUrl);
  const server = await site.serve({ DATABASE_URL: relay.url });
  const [author, voter] = await addPeople(site, server, 2, 'free');
  const poll = await author.post();
  const { posting } = await site.holding('lock table allowances', async () => {
    const posting = author.send('POST', '/polls', A_POLL);
    await expect.poll(site.lockWaits).toBe(1);
    relay.setSilent(true);
    return { posting };
  });

  const answers = await Promise.all([posting, voter.vote(poll), server.visitor.send('GET', '/ready')]);
  expect(answers).toMatchObject(Array(3).fill(refusal(503, 'unavailable')));
  expect((await server.visitor.send('GET', '/health')).status).toBe(200);
  relay.setSilent(false);

  await expect.poll(async () => (await site.ledger.vote(voter, poll)).status).toBe(200);
  // A connection that went back to the pool inside a transaction would acknowledge these, and commit none.
  await Promise.all(Array.from({ length: 30 }, () => server.visitor.ok('POST', '/auth/nonce')));
  expect(await site.sql('select from nonces')).toHaveLength(30);
  await author.post();
  expect((await author.get('/me')).quota.textPolls.remaining).toBe(1);
  await expectNothingLost(site);
  expect(errorsLogged(site)).toEqual([]);
});

test('a connection that is lost with a crowd of votes on it loses no answer, and each voter then counts once', async () => {
  const server = await site.serve();
  const [author, ...voters] = await addPeople(site, server, 41);
  const voteBothWays = (poll: { id: string }) =>
    Promise.all(['A', 'B'].flatMap(choice => voters.map(voter => site.ledger.vote(voter, poll, choice))));

  // More losses than the pool has connections, so that one which was never given back would show.
  for (let losses = 0; losses < 5; losses++) {
    const poll = await author.post();
    const { voting } = await site.holding(`select from polls where id = '${poll.id}' for update`, async () => {
      const voting = voteBothWays(poll);
      await expect.poll(site.lockWaits).toBe(1);
      // A round trip, in which the rest of the crowd arrives and a second group is sent ahead.
      await author.get('/me');
      await site.sql("select pg_terminate_backend(pid, 5000) from pg_stat_activity where wait_event_type = 'Lock'");
      return { voting };
    });
    const statuses = (await voting).map(answer => answer.status);
    expect(statuses).toContain(503);
    expect([200, 409, 503]).toEqual(expect.arrayContaining(statuses));

    const again = (await voteBothWays(poll)).map(answer => answer.status);
    expect(again.toSorted()).toEqual([...Array(40).fill(200), ...Array(40).fill(409)]);
    const { votesA, votesB } = await author.get(`/polls/${poll.id}`);
    expect(votesA + votesB).toBe(40);
  }
  await expectNothingLost(site);
  expect(errorsLogged(site)).toEqual([]);
});
