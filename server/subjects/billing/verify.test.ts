import { describe, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { refusal } from '../../testing/refusal';
import { DAYS, verify } from '../../testing/stores';
import { useServer } from '../../testing/testServer';
import { subscriptions } from '../../schema/billing';

const server = useServer();

describe.each(['ios', 'android'])('%s', platform => {
  const buy = async (userId: string): Promise<string> =>
    (await server.visitor.ok('POST', '/local/purchase', { userId, platform })).receipt;

  test('a purchase opens the Voters list for 30 days', async () => {
    const author = await server.signUp();
    const voter = await server.signUp();
    const poll = await author.post();
    await voter.vote(poll, 'B');
    const voters = () => author.send('GET', `/polls/${poll.id}/voters`);
    expect(await voters()).toMatchObject(refusal(402, 'subscription'));

    const receipt = await buy(author.id);
    const { body: me } = await verify(author, platform, receipt);
    expect(me).toMatchObject({ isPro: true, subscription: { platform }, quota: { textPolls: { remaining: null } } });
    expect(Math.round((Date.parse(me.proExpiresAt) - +server.clock.now()) / DAY)).toBe(30);
    expect((await voters()).body.voters).toMatchObject([{ handle: voter.handle, choice: 'B' }]);

    await server.advance(29 * DAYS);
    expect((await verify(author, platform, receipt)).body).toMatchObject({
      isPro: true,
      proExpiresAt: me.proExpiresAt,
    });
    await server.advance(1 * DAYS);
    expect(await voters()).toMatchObject(refusal(402, 'subscription'));
    expect(await verify(author, platform, receipt)).toMatchObject(refusal(400, 'invalid', 'That subscription has'));
    expect(await author.get('/me')).toMatchObject({ isPro: false, subscription: null });
  });

  test('an expired receipt that was never sent before changes nothing', async () => {
    const user = await server.signUp();
    const receipt = await buy(user.id);
    await server.advance(31 * DAYS);
    expect(await verify(user, platform, receipt)).toMatchObject(refusal(400, 'invalid'));
    expect(await user.get('/me')).toMatchObject({ isPro: false, proExpiresAt: null });
  });

  test("a receipt is its buyer's, even when someone else sends it first", async () => {
    const buyer = await server.signUp();
    const other = await server.signUp();
    const receipt = await buy(buyer.id);
    expect(await verify(other, platform, receipt)).toMatchObject(refusal(409, 'receipt_in_use'));
    expect((await verify(buyer, platform, receipt)).body.isPro).toBe(true);
    expect(await verify(other, platform, receipt)).toMatchObject(refusal(409, 'receipt_in_use'));
    expect((await other.get('/me')).isPro).toBe(false);
  });

  test('of accounts that race for a receipt naming none of them, exactly one gets it', async () => {
    const rivals = await server.signUpMany(8);
    const { appStore, play } = server.standIns;
    const receipt = await (platform === 'ios' ? appStore : play).purchase('not an account');
    const answers = await Promise.all(rivals.map(rival => verify(rival, platform, receipt)));
    expect(answers.map(answer => answer.status).sort()).toEqual([200, ...Array(7).fill(409)]);
    const profiles = await Promise.all(rivals.map(rival => rival.get('/me')));
    expect(profiles.filter(me => me.isPro)).toHaveLength(1);
  });

  test('a subscription outlives its account unlinked, and can be restored to one other', async () => {
    const first = await server.signUp();
    const receipt = await buy(first.id);
    const { proExpiresAt } = (await verify(first, platform, receipt)).body;
    await first.ok('DELETE', '/me');
    expect(JSON.stringify(await server.db.select().from(subscriptions))).not.toContain(first.id);

    const second = await server.signUp({ sub: first.sub });
    expect((await second.get('/me')).isPro).toBe(false);
    expect((await verify(second, platform, receipt)).body).toMatchObject({ isPro: true, proExpiresAt });
    expect(await verify(await server.signUp(), platform, receipt)).toMatchObject(refusal(409, 'receipt_in_use'));
  });

  test.each(['nonsense', 'a.b.c', '..', 'a/b?c', 'a\0b', '🥒', 'x'.repeat(20_000)])(
    'text that is no receipt is refused (%#)',
    async receipt => {
      expect(await verify(await server.signUp(), platform, receipt)).toMatchObject(refusal(400, 'invalid'));
    },
  );

  test('a receipt from before a restart is still good', async () => {
    const user = await server.signUp();
    const receipt = await buy(user.id);
    await server.restart();
    expect((await verify(user, platform, receipt)).body.isPro).toBe(true);
  });
});

test('with a subscription in each store, the longer one counts', async () => {
  const user = await server.signUp();
  const { appStore, play } = server.standIns;
  const expiresAt = +server.clock.now() + 40 * DAY;
  await verify(user, 'android', await play.purchase(user.id, { expiresAt }));
  expect((await verify(user, 'ios', await appStore.purchase(user.id))).body).toMatchObject({
    proExpiresAt: new Date(expiresAt).toISOString(),
    subscription: { platform: 'android' },
  });
});
