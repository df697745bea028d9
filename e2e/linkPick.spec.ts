import type { Choice } from '../domain/poll';
import type { Poll } from '../domain/wire/polls';
import type { App } from './support/App';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/test';

async function pickOnPage({ page }: App, poll: Poll, choice: Choice): Promise<void> {
  await page.goto(`/p/${poll.id}`);
  await page.getByRole('link', { name: new RegExp(`^${choice} `) }).tap();
}

test("a newcomer's vote is stored in three taps from a public link, and reaches the author's screen", async ({
  openApp,
  people,
}) => {
  const ada = await people.add('Ada');
  const poll = await ada.post({ question: 'Lunch?' });
  const author = await openApp(ada, { path: `p/${poll.id}` });
  await expect(author.totalVotes).toBeVisible();
  const taps: string[] = [];
  const addresses: string[] = [];
  const app = await openApp(null, {
    async before(page) {
      page.on('request', request => addresses.push(request.url()));
      await page.exposeFunction('countTap', (words: string) => taps.push(words));
      // The test-account sheet stands in for Apple's own.
      await page.addInitScript(`addEventListener('pointerdown', ({ target }) =>
        target.closest('[aria-modal]') || countTap(target.textContent), true)`);
    },
  });

  await app.page.goto(`/p/${poll.id}`);
  await expect(app.page.getByText('The asker may see your name and pick.')).toBeVisible();
  await app.page.getByRole('link', { name: 'B Ramen' }).tap();
  await expect(app.text('Lunch?')).toBeVisible();
  await expect(app.text('Your pick').locator('..')).toContainText('Ramen');
  await expectAccessible(app.page);
  await app.signInAs('Sam');
  await expect(app.field('Handle')).not.toHaveValue('');
  await app.button('Save').tap();

  await expect(app.toast).toHaveText('Your vote is in.');
  await expect(author.totalVotes).toHaveText('1 vote', { timeout: 2000 });
  await expect(app.option('B')).toHaveAccessibleName(/your pick/);
  expect(taps).toHaveLength(3);
  expect(addresses.filter(address => /pick=|choice|[=#]B\b/.test(address))).toEqual([]);
});

test('a pick survives a reload, but no address and no other tab can cast it', async ({ openApp, people }) => {
  const [poll, ben] = [await (await people.add('Ada')).post(), await people.add('Ben')];
  const crafted = await openApp(ben, { path: `p/${poll.id}?pick=A&choice=A&vote=A#A` });
  await expect(crafted.option('A')).toHaveAccessibleName(/^Vote A/);

  const app = await openApp(null);
  await pickOnPage(app, poll, 'B');
  await expect(app.text('Your pick')).toBeVisible();
  const otherTab = await app.page.context().newPage();
  await otherTab.goto(`/app/p/${poll.id}`);
  await expect(otherTab.getByRole('heading', { name: 'Quick Poll' })).toBeVisible();
  await app.page.reload();
  await app.signInAs('Ben');

  await expect(app.toast).toHaveText('Your vote is in.');
  expect(await ben.read(poll)).toMatchObject({ myVote: 'B', votesA: 0, votesB: 1 });
});

test('a pick lapses after 15 minutes', async ({ openApp, people }) => {
  const [poll, ben] = [await (await people.add('Ada')).post(), await people.add('Ben')];
  const app = await openApp(null, { before: page => page.clock.install() });
  await pickOnPage(app, poll, 'A');
  await expect(app.text('Your pick')).toBeVisible();
  await app.page.clock.fastForward('14:00');
  await expect(app.text('Your pick')).toBeVisible();
  await app.page.clock.fastForward('01:00');
  await expect(app.text('Your pick')).toBeHidden();

  await app.signInAs('Ben');

  await expect(app.toast).toHaveText('Your pick was a while ago. Tap it again to vote.');
  expect((await ben.read(poll)).myVote).toBeNull();
});

test('a pick is taken back by signing out, by the plain way in, and by another link', async ({ openApp, people }) => {
  const [ada, ben] = [await people.add('Ada'), await people.add('Ben')];
  const [poll, another] = [await ada.post(), await ada.post()];
  const app = await openApp(null);
  const waysOut = [
    async () => {
      await app.signInAs('Newcomer');
      await app.button('Sign out').tap();
    },
    async () => {
      await app.page.goBack();
      await app.page.getByRole('link', { name: 'Sign in to vote' }).tap();
    },
    () => app.page.goto(`/app/p/${another.id}`),
  ];

  for (const leave of waysOut) {
    await pickOnPage(app, poll, 'A');
    await expect(app.text('Your pick')).toBeVisible();
    await leave();
    await expect(app.heading('Quick Poll')).toBeVisible();
  }

  await app.signInAs('Ben');
  await expect(app.totalVotes).toBeVisible();
  expect((await ben.read(poll)).myVote).toBeNull();
});

test('a pick on an own, already voted, deleted or closed poll is dropped, with the reason', async ({
  openApp,
  people,
  server,
}) => {
  const [ada, ben] = [await people.add('Ada'), await people.add('Ben')];
  const [own, voted, deleted, closing] = [await ben.post(), await ada.post(), await ada.post(), await ada.post()];
  await ben.vote(voted, 'B');
  const app = await openApp(ben);
  const cases: [Poll, () => Promise<unknown>, RegExp][] = [
    [own, async () => {}, /your own poll/],
    [voted, async () => {}, /already voted B/],
    [deleted, () => ada.api('DELETE /polls/:id', { params: { id: deleted.id } }), /is gone/],
    [closing, () => server.advance(3600), /This pickle just closed/],
  ];

  for (const [poll, meanwhile, reason] of cases) {
    await app.page.goto(`/p/${poll.id}`);
    await meanwhile();
    await app.page.getByRole('link', { name: 'A Tacos' }).tap();
    await expect(app.toast).toHaveText(reason);
    expect((await ben.read(poll)).votesA).toBe(0);
  }
});

test('a pick waits for a server that cannot be heard', async ({ openApp, people }) => {
  const [poll, ben] = [await (await people.add('Ada')).post(), await people.add('Ben')];
  const app = await openApp(ben);
  await expect(app.card(poll)).toBeVisible();
  await app.page.route(`**/polls/${poll.id}`, route => route.fulfill({ status: 502 }));
  await pickOnPage(app, poll, 'A');
  await app.page.waitForTimeout(4000);
  await app.page.unrouteAll();

  await expect.poll(async () => (await ben.read(poll)).myVote, { timeout: 30_000 }).toBe('A');
});
