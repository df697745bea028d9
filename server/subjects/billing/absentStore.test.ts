import { expect, test } from 'vitest';
import { refusal } from '../../testing/refusal';
import { storesOf, verify } from '../../testing/stores';
import { useServer } from '../../testing/testServer';
import { warningsIn } from '../../testing/warnings';

const server = useServer();
const { postFromAppStore, postFromPlay } = storesOf(server);

async function restartWith(changes: typeof server.changes) {
  server.changes = changes;
  await server.restart();
}

test('each store works without the other, and what an absent one was sent counts once it is set up', async () => {
  const [ida, ann] = await server.signUpMany(2);
  await restartWith({ play: null });
  const token = await server.standIns.play.purchase(ann!.id);
  expect((await server.visitor.get('/config')).stores).toEqual({ ios: true, android: false });
  expect((await verify(ida!, 'ios', await server.standIns.appStore.purchase(ida!.id))).body.isPro).toBe(true);
  expect(await verify(ann!, 'android', token)).toMatchObject(refusal(503, 'unavailable', 'safe'));
  expect((await postFromPlay(await server.standIns.play.notification({ testNotification: {} }))).status).toBe(503);
  expect(warningsIn(server.logs)).toContain('Google Play is not set up');

  await restartWith({ appStore: null });
  const { appStore } = server.standIns;
  expect((await verify(ann!, 'android', token)).body.isPro).toBe(true);
  expect(await verify(ida!, 'ios', await appStore.purchase(ida!.id))).toMatchObject(refusal(503, 'unavailable'));
  expect((await postFromAppStore(await appStore.notification({ type: 'TEST' }))).status).toBe(503);
  expect((await ida!.get('/me')).isPro).toBe(true);
});
