import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { finishSetup, signIn, type Client } from '../server/testing/client';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { Ledger } from './support/Ledger';
import { localFolder } from './support/local';
import { risen } from './support/progress';
import { startTraffic } from './support/traffic';

async function signUpSubscriber(visitor: Client) {
  const apple = (identity: object) => visitor.ok('POST', '/local/apple-token', identity);
  const user = await finishSetup(await signIn(visitor.url, apple));
  await user.ok('PUT', '/me/push-token', { token: user.id });
  await user.subscribe();
  return user;
}

test('local mode starts again on the same folder after each of 20 kill -9s', { timeout: 600_000 }, async () => {
  const folder = localFolder();
  let server = await folder.start();
  const people = await Promise.all(Array.from({ length: 12 }, () => signUpSubscriber(server.visitor)));
  const ledger = new Ledger();
  const pushes: any[] = [];
  const pushesOfThisRun = async () => (await server.visitor.get('/local/pushes')).pushes;
  const advance = (advanceSeconds: number) => server.visitor.ok('POST', '/local/clock', { advanceSeconds });

  for (let crash = 0; crash < 20; crash++) {
    const traffic = startTraffic({ people, ledger, servers: [server], close: () => advance(1800) });
    await risen(() => ledger.acknowledged.length, 15);
    if (crash % 2) await risen(async () => (await pushesOfThisRun()).length);
    pushes.push(...(await pushesOfThisRun()));
    await sleep(crash * 3);
    await server.kill();
    expect(['no answer']).toEqual(expect.arrayContaining(await traffic.stop()));
    server = await folder.start();
  }
  await advance(0);
  pushes.push(...(await pushesOfThisRun()));
  expect(await server.kill('SIGINT')).toBe(0);

  const database = await PGlite.create(join(folder.dataDir, 'database'));
  onTestFinished(() => database.close());
  const sql = async (text: string, values?: unknown[]) => (await database.query(text, values)).rows;
  // The FCM stand-in dies with the process, and with it the record of its last pushes.
  await expectNothingLost({ sql, ledger, pushes: () => pushes }, { crashed: true, pushesUnaccounted: Infinity });
  expect(errorsLogged(folder)).toEqual([]);
});

test('a port or a data folder in use gets one sentence, and the first server carries on', async () => {
  const folder = localFolder();
  const first = await folder.start();
  const { port } = new URL(first.url);
  const [samePort, sameFolder] = [localFolder().run({ PORT: port }), folder.run()];

  expect([await samePort.exited, await sameFolder.exited]).toEqual([1, 1]);
  expect(samePort.output().split('\n').slice(1)).toEqual([expect.stringContaining(`Port ${port} is in use`)]);
  expect(sameFolder.output().split('\n').slice(1)).toEqual([expect.stringContaining(`${folder.dataDir} is in use`)]);
  await signUpSubscriber(first.visitor);

  rmSync(join(folder.dataDir, 'in-use.lock'), { recursive: true });
  expect(await first.exited).toBe(1);
  expect(first.output().split('\n').at(-1)).toContain('no longer holds the data folder');
});
