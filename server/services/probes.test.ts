import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeProtectedHeader } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { systemClock } from '../core/clock';
import { newRsaKey, pemOf } from '../local/standIns/signingKey';
import { startStandIns } from '../local/startStandIns';
import { probeAppleId, probeAppStore, probeFcm, probePlay } from './probes';

const folder = mkdtempSync(join(tmpdir(), 'probes-'));
const standIns = await startStandIns(folder, systemClock);
const { appleId, appStore, play, fcm, google } = standIns;

afterAll(async () => {
  await standIns.close();
  rmSync(folder, { recursive: true });
});

test('good settings pass, and no push is sent', async () => {
  await probeAppleId(appleId.settings);
  await probeAppStore(appStore.settings);
  await probePlay(play.settings);
  await probeFcm(fcm.settings);
  expect(fcm.pushes()).toEqual([]);
});

test("a wrong Apple key or Services ID is named with Apple's reason", async () => {
  const privateKey = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);
  await expect(probeAppleId({ ...appleId.settings, privateKey })).rejects.toThrow(/invalid_client.*APPLE_KEY_ID/);
  await expect(probeAppleId({ ...appleId.settings, servicesId: 'app.other' })).rejects.toThrow('for app.other');
});

test("a certificate that is not a root does not pass as the App Store's", async () => {
  const [, intermediate] = decodeProtectedHeader(await appStore.purchase('sam')).x5c!;
  const rootCertificates = [Buffer.from(intermediate!, 'base64')];
  await expect(probeAppStore({ ...appStore.settings, rootCertificates })).rejects.toThrow('not a root certificate');
});

test("a wrong package, project or service account is named with Google's reason", async () => {
  const account = { ...google.account, privateKey: newRsaKey() };
  await expect(probePlay({ ...play.settings, packageName: 'app.other' })).rejects.toThrow('applicationNotFound');
  await expect(probePlay({ ...play.settings, account })).rejects.toThrow('invalid_grant; Invalid JWT.');
  await expect(probeFcm({ ...fcm.settings, projectId: 'other' })).rejects.toThrow('project other with 404');
});

test('a service that is down is said to be', async () => {
  for (const standIn of [appleId, play, fcm]) standIn.setOutage('unavailable');
  await expect(probeAppleId(appleId.settings)).rejects.toThrow("Apple's key service answered 503");
  await expect(probePlay(play.settings)).rejects.toThrow('Google Play answered 503');
  await expect(probeFcm(fcm.settings)).rejects.toThrow('FCM answered 503');
});
