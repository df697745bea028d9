import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { addPeople, at, makeDue } from './support/people';
import { risen } from './support/progress';
import { useSite } from './support/site';
import { productionStage, startTraffic } from './support/traffic';

const site = useSite();

test('kill -9 during votes, closes and pushes, 20 times', async () => {
  const servers = [await site.serve()];
  const traffic = startTraffic(await productionStage(site, servers));
  const moments = [
    () => risen(() => site.ledger.acknowledged.length, 40),
    () => risen(async () => (await site.sql("select from polls where status = 'closed'")).length),
    () => risen(() => site.pushes().length),
  ];

  for (let crash = 0; crash < 20; crash++) {
    await risen(() => site.ledger.acknowledged.length);
    await moments[crash % moments.length]!();
    await sleep(crash);
    await servers[0]!.kill();
    servers[0] = await site.serve();
  }

  expect(await traffic.stop()).toEqual(['no answer']);
  await expectNothingLost(site, { crashed: true });
  const untold = `select id from polls where status = 'closed' and author_id is not null and not exists (
    select from activity where kind = 'result' and poll_id = polls.id and user_id = author_id)`;
  expect(await site.sql(untold), 'results that are missing from Activity').toEqual([]);
  expect(errorsLogged(site)).toEqual([]);
});

test('a push whose answer died with the process is not sent again, and later ones are', async () => {
  const server = await site.serve();
  const [author, voter] = await addPeople(site, server, 2);
  const [first, second] = [await author.post(), await author.post()];
  await site.ledger.vote(voter, first);
  site.standIns.fcm.loseAnswers(true);
  await makeDue(site, first);
  await expect.poll(site.pushes).toHaveLength(1);
  await server.kill();

  site.standIns.fcm.loseAnswers(false);
  await makeDue(site, second);
  await site.sql('update deliveries set due_at = now()');
  await site.serve();

  await expect.poll(() => site.sql('select from deliveries')).toEqual([]);
  await expectNothingLost(site);
  expect(site.pushes().map(push => push.data.pollId)).toEqual([first.id, second.id]);
});

test("a large account's deletion carries on after kill -9", async () => {
  const server = await site.serve();
  const [leaver, author, stayer] = await addPeople(site, server, 3);
  const ownPoll = await leaver.post();
  await site.ledger.vote(stayer, ownPoll);
  await site.sql(
    `with posted as (
       insert into polls (author_id, text_a, text_b, audience, category, duration_minutes, created_at, closes_at, votes_a)
       select $1, 'Tea', 'Coffee', 'public', 'Food', 60, now(), now() + interval '1 hour', 1
       from generate_series(1, 3000) returning id)
     insert into votes (voter_id, poll_id, choice, via, created_at) select $2, id, 'A', 'feed', now() from posted`,
    [author.id, leaver.id],
  );
  const votesLeft = async () => (await site.sql('select from votes where voter_id = $1', [leaver.id])).length;

  // The erasing cannot finish while one of the polls is locked.
  await site.holding(
    `select from polls where author_id = '${author.id}' order by id desc limit 1 for update`,
    async () => {
      const deletion = site.ledger.deleteAccount(leaver, [ownPoll]).catch(() => {});
      await expect.poll(site.lockWaits).toBeGreaterThan(0);
      await server.kill();
      await deletion;
    },
  );
  expect(await votesLeft()).toBeGreaterThan(0);

  const successor = await site.serve();
  expect((await at(successor, leaver).send('GET', '/me')).status).toBe(401);
  await expectNothingLost(site);
  expect(await site.sql('select from users where id = $1', [leaver.id])).toEqual([]);
  expect(await site.sql('select distinct votes_a from polls')).toEqual([{ votes_a: 0 }]);
  expect(await at(successor, stayer).get('/me')).toMatchObject({ votesCast: 1 });
});
