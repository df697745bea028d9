import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startLocal, type LocalServer } from './local/startLocal';
import { photoKey } from './subjects/media/storage';
import { Client, signIn } from './testing/client';
import { EARLIER, earlierPeople, writeEarlierFiles } from './testing/earlierRelease';
import { everyRow, photoFiles } from './testing/stored';
import { createDatabase, POSTGRES_URL } from './testing/testServer';

// The tests run in order, on one upgraded copy of what release 1.0.0 wrote.

const { polls, photos } = EARLIER;
const dataDir = mkdtempSync(join(tmpdir(), 'quick-poll-upgrade-'));
const errors: string[] = [];
let database: Awaited<ReturnType<typeof createDatabase>> | undefined;
let server: LocalServer;
let people: ReturnType<typeof earlierPeople>;

const advance = (advanceSeconds = 0) => new Client(server.url).ok('POST', '/local/clock', { advanceSeconds });

beforeAll(async () => {
  writeEarlierFiles(dataDir);
  const clockAheadMs = Date.parse(EARLIER.now) - Date.now();
  writeFileSync(join(dataDir, 'local.json'), JSON.stringify({ secret: EARLIER.secret, clockAheadMs }));
  if (POSTGRES_URL) {
    database = await createDatabase(POSTGRES_URL);
    const client = await new pg.Client(database.url).connect();
    await client.query(EARLIER.sql).finally(() => client.end());
  } else {
    const embedded = await PGlite.create(join(dataDir, 'database'));
    await embedded.exec(EARLIER.sql).finally(() => embedded.close());
  }
  const log = pino({ level: 'error' }, { write: line => void errors.push(line) });
  server = await startLocal({ port: 0, dataDir, databaseUrl: database?.url, webDir: dataDir, log });
  people = earlierPeople(server.url);
  await advance();
});

afterAll(async () => {
  await server?.close();
  await database?.drop();
  rmSync(dataDir, { recursive: true, force: true });
  expect(errors).toEqual([]);
});

test("1.0.0's sign-ins still work, and each person is shown all that 1.0.0 showed them, and no more", async () => {
  // 1.0.0 claimed that a subscription renews when the store had not said so.
  EARLIER.people.ada.answers['/me'].body.subscription.willRenew = null;
  for (const [name, person] of Object.entries(people)) {
    for (const [path, answer] of Object.entries(EARLIER.people[name as keyof typeof people].answers)) {
      expect.soft(await person.send('GET', path), `${name}: ${path}`).toMatchObject(answer);
    }
  }
});

test("1.0.0's photos are served as they were, and gain their upright size and an avatar", async () => {
  for (const path of Object.values(photos)) {
    for (const size of ['full', 'card'] as const) {
      const served: Buffer = await people.ben.get(`/media/${path}?size=${size}`);
      expect(served.toString('base64')).toBe(EARLIER.files[`photos/${photoKey(path, size)}`]);
    }
  }
  expect(await people.ben.get(`/polls/${polls.photos}`)).toMatchObject({
    optionA: { photoPath: photos.sideways, width: 120, height: 160 },
    optionB: { photoPath: photos.wide, width: 180, height: 100 },
  });
  const avatar = await people.dee.get(`/media/${photos.avatar}?size=avatar`);
  expect(await sharp(avatar).metadata()).toMatchObject({ width: 144, height: 144 });
  expect((await people.dee.send('GET', `/media/${photos.wide}?size=avatar`)).status).toBe(404);
});

test("a deleted account's ban holds, contacts still match, and Apple's sign-in finds the same account", async () => {
  const apple = server.standIns.appleId.signIn;
  await expect(signIn(server.url, apple, { sub: 'mal' })).rejects.toThrow('403');
  expect((await signIn(server.url, apple, { sub: 'ben' })).id).toBe(people.ben.id);
  const matches = await people.dee.ok('POST', '/contacts/matches', { emails: ['ada@example.com'] });
  expect(matches.users).toMatchObject([{ id: people.ada.id }]);
});

test('what a 1.0.0 block hid stays hidden, and it hides nothing posted since', async () => {
  const later = await people.ada.post();
  const feed = await people.cyd.allPolls('/feed?scope=public');
  expect(feed.map(poll => poll.id)).toEqual([later.id, polls.closed]);
});

test("1.0.0's open polls take votes, close, and tell their followers once", async () => {
  expect((await people.ben.vote({ id: polls.open }, 'B')).status).toBe(200);
  expect((await people.ben.vote({ id: polls.photos }, 'A')).status).toBe(409);
  await advance(3600);

  expect(await people.ada.get(`/polls/${polls.open}`)).toMatchObject({ winner: 'B', votesA: 0, votesB: 2 });
  const pushed = server.standIns.fcm.pushes().filter(push => push.data.type === 'result');
  expect(pushed).toMatchObject([{ token: 'bens-phone', data: { pollId: polls.photos } }]);
  const { items } = await people.ben.get('/activity');
  expect(items).toContainEqual(expect.objectContaining({ type: 'result', pollId: polls.photos }));
  const voted = await people.ben.allPolls('/me/votes');
  expect(voted.map(poll => poll.id)).toEqual([polls.open, polls.photos, polls.closed]);
});

test("deleting a 1.0.0 account erases its rows and photos, and revokes Apple's token", async () => {
  expect(server.standIns.appleId.refreshTokens('ada')).toHaveLength(1);
  await people.ada.ok('DELETE', '/me');
  await advance();

  expect(photoFiles(server.photoDir)).toEqual([]);
  expect(JSON.stringify(await everyRow(server.db))).not.toContain(people.ada.id);
  expect(server.standIns.appleId.refreshTokens('ada')).toEqual([]);
});
