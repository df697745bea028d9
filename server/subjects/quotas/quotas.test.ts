import { expect, test } from 'vitest';
import { A_POLL, photo, type Client } from '../../testing/client';
import { aJpeg } from '../../testing/pictures';
import { useServer } from '../../testing/testServer';

const server = useServer();
const tryPost = (user: Client, changes = {}) => user.send('POST', '/polls', { ...A_POLL, ...changes });
const tryPhotoPost = async (user: Client) => tryPost(user, { optionB: photo(await user.upload(await aJpeg())) });
const quota = async (user: Client) => (await user.get('/me')).quota;

test('of ten simultaneous posts three are stored, and deleting one gives nothing back', async () => {
  const user = await server.signUp();
  const answers = await Promise.all(Array.from({ length: 10 }, () => tryPost(user)));
  const posted = answers.filter(answer => answer.status === 200);
  expect(posted).toHaveLength(3);
  await user.ok('DELETE', `/polls/${posted[0].body.id}`);

  const { remaining, resetsAt } = (await quota(user)).textPolls;
  expect([remaining, resetsAt.slice(10)]).toEqual([0, 'T00:00:00.000Z']);
  expect(await tryPost(user)).toMatchObject({ status: 402, body: { error: 'quota', resetsAt } });
  await server.advanceTo(resetsAt);
  expect((await tryPost(user)).status).toBe(200);
});

test('a mixed poll uses the weekly photo quota and no text quota, and a refusal uses neither', async () => {
  const user = await server.signUp();
  const locked = await tryPost(user, { durationMinutes: 5 });
  expect([locked.status, locked.body.error, locked.body.resetsAt]).toEqual([402, 'quota', undefined]);
  expect((await tryPost(user, { optionA: photo(`${'0'.repeat(32)}.jpg`) })).body.error).toBe('invalid');
  expect((await tryPhotoPost(user)).status).toBe(200);
  expect(await quota(user)).toMatchObject({ textPolls: { remaining: 3 }, photoPolls: { remaining: 0 } });

  const { resetsAt } = (await tryPhotoPost(user)).body;
  expect(new Date(resetsAt).getUTCDay()).toBe(1);
  await server.advanceTo(resetsAt);
  expect((await tryPhotoPost(user)).status).toBe(200);
});

test('a subscriber has every duration and 3 photo polls, and open polls outlast the subscription', async () => {
  const user = await server.signUp();
  const me = await user.subscribe();
  expect(me.quota).toMatchObject({
    textPolls: { remaining: null },
    photoPolls: { remaining: 3 },
    quickPickVotes: { remaining: null },
  });
  for (const durationMinutes of [5, 15, 60, 360, 1440, 4320]) await user.post({ durationMinutes });
  const statuses = [];
  for (let tries = 0; tries < 4; tries++) statuses.push((await tryPhotoPost(user)).status);
  expect(statuses).toEqual([200, 200, 200, 402]);

  await server.advance(29 * 86400);
  const long = await user.post({ durationMinutes: 4320 });
  await server.advance(2 * 86400);
  expect((await user.get('/me')).isPro).toBe(false);
  expect(await user.get(`/polls/${long.id}`)).toMatchObject({ status: 'open', closesAt: long.closesAt });
});

test('an allowance follows the reported zone, and travel gives no second one', async () => {
  const user = await server.signUp({ timeZone: 'Asia/Tokyo' });
  for (let posts = 0; posts < 3; posts++) await user.post();
  const tokyoMidnight = (await quota(user)).textPolls.resetsAt;
  expect(tokyoMidnight.slice(10)).toBe('T15:00:00.000Z');

  await user.ok('PATCH', '/me', { timeZone: 'Pacific/Kiritimati' });
  expect((await quota(user)).textPolls).toEqual({ remaining: 0, resetsAt: tokyoMidnight });

  await server.advanceTo(tokyoMidnight);
  await user.ok('PATCH', '/me', { timeZone: 'Pacific/Honolulu' });
  const { status, body } = await tryPost(user);
  expect([status, body.resetsAt.slice(10)]).toEqual([402, 'T10:00:00.000Z']);
});
