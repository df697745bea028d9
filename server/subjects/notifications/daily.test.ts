import { beforeEach, expect, test } from 'vitest';
import { phonesOn } from '../../testing/phones';
import { useServer } from '../../testing/testServer';

const server = useServer();
const phones = phonesOn(server);

/** Moves on to this UTC time, counted from the start of the clock's day. */
const at = (hours: number, minutes = 0) =>
  server.advanceTo(new Date(server.clock.now().setUTCHours(hours, minutes, 1)));

beforeEach(() => at(24 + 23));

test('the daily push goes at 09:00 local time, once', async () => {
  const marks: [string, number, number][] = [
    ['Asia/Tokyo', 0, 0],
    ['Asia/Kathmandu', 3, 15],
    ['Asia/Kolkata', 3, 30],
    ['UTC', 9, 0],
    ['Pacific/Honolulu', 19, 0],
    ['Australia/Darwin', 23, 30],
  ];
  await at(23, 45);
  const people = await Promise.all(marks.map(([timeZone]) => phones.signUp({ timeZone })));
  const counts = async () => (await Promise.all(people.map(person => person.heard('daily')))).map(all => all.length);
  const onceForFirst = (many: number) => marks.map((_, turn) => (turn < many ? 1 : 0));

  for (const [turn, [, hours, minutes]] of marks.entries()) {
    const hour = turn === 0 ? 24 : hours;
    await at(hour, minutes - 3);
    expect(await counts()).toEqual(onceForFirst(turn));
    await at(hour, minutes);
    expect(await counts()).toEqual(onceForFirst(turn + 1));
  }
  const { daily } = await people[0].get('/feed?scope=public');
  expect(await people[0].heard('daily')).toMatchObject([
    { body: expect.stringContaining(daily.question), data: { pollId: daily.id } },
  ]);
});

test('those who have voted on the Daily Poll get no push until the next one', async () => {
  await at(24 + 8);
  const [voter, other] = [await phones.signUp(), await phones.signUp()];
  await voter.vote((await voter.get('/feed?scope=public')).daily);
  await at(9);
  expect([(await voter.heard('daily')).length, (await other.heard('daily')).length]).toEqual([0, 1]);
  await at(24 + 9);
  expect([(await voter.heard('daily')).length, (await other.heard('daily')).length]).toEqual([1, 2]);
});

test('changing zone brings no second push', async () => {
  await at(24 + 8);
  const [traveller, local] = [await phones.signUp(), await phones.signUp({ timeZone: 'Pacific/Honolulu' })];
  await at(9);
  await traveller.ok('PATCH', '/me', { timeZone: 'Pacific/Honolulu' });
  await at(19);
  expect(await local.heard('daily')).toHaveLength(1);
  expect(await traveller.heard('daily')).toHaveLength(1);
});

test('after downtime, only a morning that has just begun gets its push', async () => {
  const [missed, current] = [await phones.signUp(), await phones.signUp({ timeZone: 'America/Bogota' })];
  await at(3 * 24 + 14, 20);
  expect(await missed.heard('daily')).toEqual([]);
  expect(await current.heard('daily')).toHaveLength(1);
});

test('the daily push does not take the place of a result that waits for an offline phone', async () => {
  await at(24 + 7);
  const author = await phones.signUp();
  await author.post();
  const reconnect = server.standIns.fcm.goOffline(author.pushToken);
  await at(8, 30);
  await at(9);

  expect(await author.heard('daily')).toHaveLength(1);
  expect(reconnect()).toMatchObject([{ data: { type: 'result' } }]);
});
