import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { systemClock as clock } from '../../core/clock';
import { startGoogleStandIn } from '../../local/standIns/google';
import { startPlayStandIn } from '../../local/standIns/play';
import { createPlay } from './play';

const folder = mkdtempSync(join(tmpdir(), 'play-'));
const google = await startGoogleStandIn();
const store = await startPlayStandIn({ folder, clock, google });
const token = await store.purchase('sam');
const SAMS = { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'sam' } };

afterAll(async () => {
  await Promise.all([store.close(), google.close()]);
  rmSync(folder, { recursive: true });
});

test('a wrong package name is a fault, not an unknown purchase', async () => {
  const misconfigured = createPlay({ ...store.settings, packageName: 'app.other' });
  await expect(misconfigured.readSubscription(token)).rejects.toThrow('404 (applicationNotFound)');
});

test('an access token that Google has ended is replaced', async () => {
  const play = createPlay(store.settings);
  await play.readSubscription(token);
  google.revokeTokens();
  await expect(play.readSubscription(token)).rejects.toThrow('401');
  expect(await play.readSubscription(token)).toMatchObject(SAMS);
});

test("the stand-in's purchases outlive it", async () => {
  const restarted = await startPlayStandIn({ folder, clock, google });
  expect(await createPlay(restarted.settings).readSubscription(token)).toMatchObject(SAMS);
  await restarted.close();
});
