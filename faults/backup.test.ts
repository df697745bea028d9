import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../server/testing/testServer';
import { runDocumented } from './support/commands';
import { expectNothingLost } from './support/invariants';
import { Ledger } from './support/Ledger';
import { addPeople, at, makeDue } from './support/people';
import { postPhotoPoll } from './support/photos';
import { risen } from './support/progress';
import { connectTo, useSite } from './support/site';
import { FOLLOWERS, productionStage, startTraffic } from './support/traffic';

const site = useSite();

test('a backup taken under load restores to a working server, with the documented commands', async () => {
  const server = await site.serve();
  const [author, voter] = await addPeople(site, server, 2);
  const poll = await postPhotoPoll(author);
  const picture = await voter.get(`/media/${poll.path}`);
  const traffic = startTraffic(await productionStage(site, [server]));
  await risen(() => site.pushes().length, 20);

  const ledger = new Ledger();
  ledger.acknowledged.push(...site.ledger.acknowledged);
  await runDocumented(site, 'Back up', site.env);
  expect(await traffic.stop()).toEqual([]);
  await server.kill('SIGTERM');

  const restored = connectTo((await createDatabase(site.postgres.url)).url);
  onTestFinished(restored.disconnect);
  const settings = { DATABASE_URL: restored.databaseUrl, PHOTO_DIR: join(site.folder, 'restored') };
  await runDocumented(site, 'Restore', settings);
  // A result that was still to be sent when the backup was taken is sent again, as the page warns.
  const unsent = await restored.sql(
    "select id from polls where status = 'open' union select poll_id from outbox union select poll_id from deliveries",
  );
  const sentForGood = site.pushes().filter(push => !unsent.some(({ id }) => id === push.data.pollId));
  const halfSent = (await restored.sql('select distinct poll_id from deliveries')).length;
  const sentBefore = site.pushes().length;
  const successor = await site.serve(settings);

  expect(await at(successor, voter).get(`/media/${poll.path}`)).toEqual(picture);
  expect((await ledger.vote(at(successor, voter), poll)).status).toBe(200);
  await makeDue(restored, poll);
  const pushes = () => [...sentForGood, ...site.pushes().slice(sentBefore)];
  await expectNothingLost({ ...restored, ledger, pushes }, { crashed: true, pushesUnaccounted: halfSent * FOLLOWERS });
  expect(await at(successor, author).get(`/polls/${poll.id}`)).toMatchObject({ winner: 'A' });
});
