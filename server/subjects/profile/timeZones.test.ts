import { expect, test } from 'vitest';
import { phonesOn } from '../../testing/phones';
import { useServer } from '../../testing/testServer';

const server = useServer();
const phones = phonesOn(server);

test.each([
  [{ timeZone: 'GMT+05:30' }, '18:30'],
  [{ timeZone: 'GMT+0530' }, '18:30'],
  [{ timeZone: '+05:45' }, '18:15'],
  [{ timeZone: 'UTC-3' }, '03:00'],
  [{ timeZone: 'GMT\u221203:30' }, '03:30'],
  [{ timeZone: 'GMT+00:00' }, '00:00'],
  [{ timeZone: 'Etc/GMT+5' }, '05:00'],
  [{ timeZone: 'Asia/Not_Yet_Named', utcOffsetMinutes: 480 }, '16:00'],
  [{ timeZone: 'Asia/Tokyo', utcOffsetMinutes: 0 }, '15:00'],
])('with %j the day ends at %s UTC', async (report, midnight) => {
  const { quota } = await (await server.signUp()).ok('PATCH', '/me', report);
  expect(quota.textPolls.resetsAt.slice(11, 16)).toBe(midnight);
});

test.each([{ timeZone: 'GMT+25:00' }, { timeZone: 'Mars/Olympus', utcOffsetMinutes: 2000 }])(
  '%j is nowhere on Earth, and the stored zone stays',
  async report => {
    const user = await server.signUp({ timeZone: 'Europe/Paris' });
    expect((await user.send('PATCH', '/me', report)).body).toMatchObject({ error: 'invalid', field: 'timeZone' });
    expect((await user.get('/me')).timeZone).toBe('Europe/Paris');
  },
);

test('a phone that reports an offset gets the daily push at its own 09:00', async () => {
  const user = await phones.signUp({ timeZone: 'GMT+05:30' });
  await server.advanceTo(new Date(server.clock.now().setUTCHours(3, 25)));
  expect(await user.heard('daily')).toEqual([]);
  await server.advance(6 * 60);
  expect(await user.heard('daily')).toHaveLength(1);
});
