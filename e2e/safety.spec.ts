import type { App } from './support/App';
import { Person } from './support/Person';
import { openSetting } from './support/profile';
import { expect, test } from './support/test';

test("a reported poll leaves the reporter's feed at once", async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  const [kept, reported] = [await ada.post(), await ada.post()];
  const sam = await people.add('Sam');
  const app = await openApp(sam);
  await app.openCard(reported);
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Something else').tap();
  await app.button('Send report').tap();
  await expect(app.text("Details can't be empty.")).toBeVisible();
  await app.field('Details').fill('This is my address');
  await app.button('Send report').tap();

  await expect(app.toast).toHaveText('Thanks. Your report was sent.');
  await expect(app.card(kept)).toBeVisible();
  await expect(app.card(reported)).toBeHidden();
});

test('blocks of a named user and an anonymous author are listed apart, and undone apart', async ({
  openApp,
  people,
}) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  await ada.befriend(sam);
  const poll = await ada.post();
  const app = await openApp(sam);
  await app.radio('Public').tap();
  await app.openCard(poll);
  await app.button('Report or block').tap();
  await app.button('Block author').tap();
  await expect(app.text(/hides the poll from you and reports it\. If a moderator removes it/)).toBeVisible();
  await app.button('Block').tap();
  await expect(app.heading('Nothing here yet')).toBeVisible();

  await app.button('Friends').tap();
  await app.button('More for Ada').tap();
  await app.button('Block user').tap();
  await app.button('Block').tap();
  await expect(app.heading('No friends yet')).toBeVisible();
  await app.button('Back').tap();

  await openSetting(app, 'Blocked');
  await app.button('Unblock Author of an anonymous poll').tap();
  await expect(app.text('Author of an anonymous poll')).toHaveCount(0);
  await app.button('Unblock Ada').tap();
  await expect(app.heading('Nobody is blocked')).toBeVisible();
  await app.button('Back').tap();
  await app.goTo('Home');
  await expect(app.card(poll)).toBeVisible();
});

test('a Quick Pick card can be reported without a vote, and leaves the deck', async ({ openApp, people }) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  const poll = await ada.post({ question: 'Is this rude?' });
  const app = await openApp(sam);
  await app.goTo('Quick Pick');
  const topCard = app.page.getByTestId('top-card');
  await expect(topCard).toContainText('Is this rude?');
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Spam').tap();
  await app.button('Send report').tap();

  await expect(topCard).toContainText('Daily Poll');
  expect(await sam.read(poll)).toMatchObject({ myVote: null });
});

test('a half-written report stays with its Quick Pick card, and does not pass to the next', async ({
  openApp,
  people,
}) => {
  await (await people.add('Ada')).post({ question: 'Is this rude?' });
  const app = await openApp(await people.add('Sam'));
  await app.goTo('Quick Pick');
  const topCard = app.page.getByTestId('top-card');
  await expect(topCard).toContainText('Is this rude?');
  async function openReport(): Promise<void> {
    await app.button('Report or block').tap();
    await app.button('Report poll').tap();
  }
  await openReport();
  await app.field('Details (optional)').fill('About the first');
  await app.button('Close').tap();
  await openReport();
  await expect(app.field('Details (optional)')).toHaveValue('About the first');
  await app.button('Close').tap();

  await app.button(/^Skip/).tap();
  await expect(topCard).toContainText('Daily Poll');
  await openReport();

  await expect(app.field('Details (optional)')).toHaveValue('');
});

/** The server does what the next such request asks, and the app gets a 502. */
async function loseNextAnswer({ page }: App, url: string): Promise<void> {
  await page.route(url, route => route.fetch().then(() => route.fulfill({ status: 502 })), { times: 1 });
}

test('a report, a block and an unblock whose answers are lost are found to be done, once', async ({
  openApp,
  people,
}) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  await ada.befriend(sam);
  const [reported, anonymous, named] = [await ada.post(), await ada.post(), await ada.post({ audience: 'friends' })];
  const app = await openApp(sam, { path: `p/${reported.id}` });
  await loseNextAnswer(app, '**/reports');
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Spam').tap();
  await app.button('Send report').tap();
  await expect(app.toast).toHaveText('Thanks. Your report was sent.');

  for (const [poll, choice, outcome] of [
    [anonymous, 'Block author', 'Blocked and reported'],
    [named, 'Block user', 'Blocked @ada'],
  ] as const) {
    await app.page.goto(`/app/p/${poll.id}`);
    await loseNextAnswer(app, '**/block-author');
    await app.button('Report or block').tap();
    await app.button(choice).tap();
    await app.button('Block').tap();
    await expect(app.toast).toHaveText(outcome);
  }

  await app.page.goto('/app/blocked');
  await loseNextAnswer(app, '**/blocks/*');
  await app.button('Unblock Ada').tap();
  await expect(app.button('Unblock Ada')).toBeHidden();
  await expect(app.toast).toBeHidden();
  expect((await sam.api('GET /blocks')).blocks).toMatchObject([{ user: null }]);
});

test('a block that was under way when the app closed is finished at the next start', async ({ openApp, people }) => {
  const [poll, sam] = [await (await people.add('Ada')).post(), await people.add('Sam')];
  const app = await openApp(sam, { path: `p/${poll.id}` });
  await app.button('Report or block').tap();
  await app.button('Block author').tap();
  await app.stall('**/block-author', () => app.button('Block').tap());
  await expect(app.button('Cancel')).toBeDisabled();

  await app.page.goto('/app/blocked');

  await expect(app.toast).toHaveText('The author is blocked.');
  await expect(app.text('Author of an anonymous poll')).toBeVisible();
});

test("past the day's reports, a report keeps its words and a block says that it filed none", async ({
  openApp,
  people,
}) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  await ada.subscribe();
  for (let filed = 0; filed < 10; filed++) {
    await sam.api('POST /polls/:id/reports', { params: { id: (await ada.post()).id }, body: { reason: 'Spam' } });
  }
  const app = await openApp(sam, { path: `p/${(await ada.post()).id}` });
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Spam').tap();
  await app.field('Details (optional)').fill('Again');
  await app.button('Send report').tap();
  await expect(app.text(/limit of 10 poll reports a day.*write to \S+@/)).toBeVisible();
  await expect(app.field('Details (optional)')).toHaveValue('Again');
  await app.button('Close').tap();

  await app.button('Report or block').tap();
  await app.button('Block author').tap();
  await app.button('Block').tap();

  await expect(app.toast).toHaveText(/Blocked, but not reported/);
});

test('an author sees their poll hidden, then removed with the reason, and is told of a ban', async ({
  openApp,
  people,
  server,
}) => {
  test.slow();
  // A banned account cannot sign in to be deleted, so it is not left to the tidying up.
  const outlaw = new Person(server.url, `Outlaw${test.info().repeatEachIndex}${test.info().retry}`);
  await outlaw.signIn();
  await outlaw.api('PATCH /me', { body: { displayName: outlaw.name, handle: outlaw.handle } });
  const poll = await outlaw.post();
  const app = await openApp(outlaw, { path: `p/${poll.id}` });
  await expect(app.totalVotes).toBeVisible();

  for (const name of ['Ada', 'Ben', 'Cyd', 'Dee', 'Eve']) {
    await (
      await people.add(name)
    ).api('POST /polls/:id/reports', { params: { id: poll.id }, body: { reason: 'Mine' } });
  }
  await expect(app.text('Under review')).toBeVisible();

  await server.moderate('remove', poll.id, '--reason', 'spam');
  await expect(app.text('It was spam or a scam.')).toBeVisible({ timeout: 60_000 });
  await app.button('Back').tap();
  await app.goTo('Profile');
  await app.radio('Closed').tap();
  await expect(app.text('It was spam or a scam.')).toBeVisible();

  await server.moderate('ban', outlaw.handle);
  await expect(app.text(/This account is banned/)).toBeVisible({ timeout: 60_000 });
  await expect(app.text(/expired/)).toBeHidden();
});
