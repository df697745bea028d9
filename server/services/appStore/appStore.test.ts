import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { systemClock as clock } from '../../core/clock';
import { startAppStoreStandIn } from '../../local/standIns/appStore';
import { serveOnLoopback } from '../../local/standIns/loopback';
import { createAppStore } from './appStore';

const folder = mkdtempSync(join(tmpdir(), 'app-store-'));
const store = await startAppStoreStandIn({ folder, clock });
const appStore = createAppStore(store.settings);

afterAll(() => rmSync(folder, { recursive: true }));

test.each(['Production', 'Sandbox'])('receipts and notifications from %s are accepted', async environment => {
  const transaction = store.transaction({ environment });
  const { signedPayload } = await store.notification({ type: 'SUBSCRIBED', transaction });
  expect(await appStore.verifyReceipt(await store.sign(transaction))).toMatchObject({ environment });
  expect(await appStore.verifyNotification(signedPayload)).toMatchObject({ transaction: { environment } });
});

test("a receipt under another root is refused, and one from before the stand-in's restart is not", async () => {
  const stranger = await startAppStoreStandIn({ folder: join(folder, 'stranger'), clock });
  const restarted = createAppStore((await startAppStoreStandIn({ folder, clock })).settings);
  await expect(restarted.verifyReceipt(await stranger.purchase('sam'))).rejects.toMatchObject({ code: 'invalid' });
  expect(await restarted.verifyReceipt(await store.purchase('sam'))).toMatchObject({ appAccountToken: 'sam' });
});

test("a good receipt is 'unavailable', not 'invalid', while the OCSP responder is down", async () => {
  const responder = await serveOnLoopback(() => {});
  responder.setOutage('unavailable');
  const checked = await startAppStoreStandIn({ folder: join(folder, 'checked'), clock, ocspUrl: responder.url });
  const verifying = createAppStore(checked.settings).verifyReceipt(await checked.purchase('sam'));
  await expect(verifying).rejects.toMatchObject({ code: 'unavailable' });
  expect(responder.turnedAway()).toBeGreaterThan(0);
  await responder.close();
});

test("a good receipt is 'unavailable', not 'invalid', while the OCSP responder says to try later", async () => {
  const responder = await serveOnLoopback(app => {
    app.addContentTypeParser('application/ocsp-request', (_request, _body, done) => done(null));
    // An OCSPResponse in DER that holds only its status, tryLater (3).
    app.post('/', (_request, reply) => reply.type('application/ocsp-response').send(Buffer.from('30030a0103', 'hex')));
  });
  const checked = await startAppStoreStandIn({ folder: join(folder, 'busy'), clock, ocspUrl: responder.url });
  const verifying = createAppStore(checked.settings).verifyReceipt(await checked.purchase('sam'));
  await expect(verifying.finally(responder.close)).rejects.toMatchObject({ code: 'unavailable' });
});
