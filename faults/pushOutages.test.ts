import { expect, test } from 'vitest';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { risen } from './support/progress';
import { useSite } from './support/site';
import { productionStage, startTraffic } from './support/traffic';

const site = useSite();

test('FCM hangs, then answers 503, then is back, and no vote waits for it', async () => {
  const { fcm } = site.standIns;
  const server = await site.serve();
  const stage = await productionStage(site, [server]);
  const runUntil = async (moment: () => Promise<void>) => {
    const traffic = startTraffic(stage);
    await moment();
    expect(await traffic.stop()).toEqual([]);
  };
  await runUntil(() => risen(() => site.pushes().length));
  await expectNothingLost(site);

  fcm.setOutage('hang');
  await runUntil(async () => {
    await risen(fcm.turnedAway);
    await risen(() => site.ledger.acknowledged.length, 200);
  });
  fcm.setOutage('unavailable');
  const swallowed = fcm.turnedAway();

  await expect.poll(() => site.sql('select from deliveries where attempts > 0 and not claimed')).not.toEqual([]);
  fcm.setOutage(null);
  await site.sql('update deliveries set due_at = now() where not claimed');

  await expectNothingLost(site, { pushesUnaccounted: swallowed });
  expect(errorsLogged(site)).toEqual([]);
});
