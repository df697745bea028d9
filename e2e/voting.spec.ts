import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const UNCONFIRMED = /not confirmed/i;

/** Keeps the app from hearing of a close, as a slow network would. */
function loseCloseEvents(page: Page): Promise<void> {
  return page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer().onMessage(message => {
      if (!String(message).includes('poll:closed')) socket.send(message);
    });
  });
}

test('a vote shows at once, and rolls back when the poll has just closed', async ({ openApp, people, server }) => {
  const poll = await (await people.add('Ada')).post();
  const ben = await people.add('Ben');
  const app = await openApp(ben, { before: loseCloseEvents });
  await expect(app.card(poll)).toBeVisible();
  const held = new Promise<() => Promise<void>>(hold =>
    app.page.route('**/votes', route => hold(() => route.continue())),
  );

  await app.option('A', poll).tap();
  await expect(app.option('A', poll)).toHaveAccessibleName('A: Tacos, 100%, 1 vote, your pick');
  await server.advance(3600);
  await (
    await held
  )();

  await expect(app.toast).toHaveText('This pickle just closed');
  await expect(app.option('A', poll)).toHaveAccessibleName('A: Tacos');
  await expect(app.card(poll)).toContainText('Tie · No votes');
  expect(await ben.read(poll)).toMatchObject({ votesA: 0, myVote: null });
});

test('offline, a tap says Reconnect to vote and records nothing', async ({ openApp, people }) => {
  const poll = await (await people.add('Ada')).post();
  const ben = await people.add('Ben');
  const app = await openApp(ben);
  await expect(app.card(poll)).toBeVisible();

  await app.page.context().setOffline(true);
  await expect(app.text('Offline')).toBeVisible();
  await app.option('A', poll).tap();
  await expect(app.toast).toHaveText('Reconnect to vote');
  await app.goTo('Create');
  await expect(app.button(/^Post (to friends|publicly)$/)).toBeDisabled();
  await app.goTo('Home');

  await app.page.context().setOffline(false);
  await expect(app.text('Offline')).toHaveCount(0);
  await expect(app.option('A', poll)).toHaveAccessibleName('Vote A: Tacos');
  expect(await ben.read(poll)).toMatchObject({ votesA: 0, myVote: null });
});

test('votes and a close that were missed offline arrive on reconnect', async ({ openApp, people, server }) => {
  const ada = await people.add('Ada');
  const poll = await ada.post();
  const app = await openApp(ada, { path: `p/${poll.id}` });
  await expect(app.totalVotes).toHaveText('0 votes');

  await app.page.context().setOffline(true);
  await expect(app.text('Offline')).toBeVisible();
  await people.voteOn(poll, 'BBA');
  await server.advance(3600);
  await app.page.context().setOffline(false);

  await expect(app.heading('Ramen')).toBeVisible();
  await expect(app.totalVotes).toHaveText('3 votes');
});

test('live counts resume after the server restarts', async ({ openApp, people, server }) => {
  test.slow();
  const ada = await people.add('Ada');
  const poll = await ada.post();
  await people.voteOn(poll, 'A');
  const app = await openApp(ada, { path: `p/${poll.id}` });
  await expect(app.totalVotes).toHaveText('1 vote');

  await server.stop();
  await expect(app.text('Offline')).toBeVisible();
  await expect(app.totalVotes).toHaveText('1 vote');
  await server.start();
  await people.voteOn(poll, 'B');
  await expect(app.totalVotes).toHaveText('2 votes');
  await expect(app.text('Offline')).toHaveCount(0);
  await people.voteOn(poll, 'B');
  await expect(app.totalVotes).toHaveText('3 votes');
});

test('a vote that is stored behind a 502 stays, with no error', async ({ openApp, people }) => {
  const poll = await (await people.add('Ada')).post();
  const app = await openApp(await people.add('Ben'));
  await app.page.route('**/votes', async route => {
    await route.fetch();
    await route.fulfill({ status: 502, body: 'Bad Gateway' });
  });
  const checked = app.page.waitForResponse(`**/polls/${poll.id}`);
  await app.option('A', poll).tap();
  await checked;
  await expect(app.option('A', poll)).toHaveAccessibleName('A: Tacos, 100%, 1 vote, your pick');
  await expect(app.text(UNCONFIRMED)).toHaveCount(0);
  await expect(app.toast.getByText(/./)).toHaveCount(0);
});

test('a vote on a hung link is marked unconfirmed, and its fate is told after a restart', async ({
  openApp,
  people,
}) => {
  const poll = await (await people.add('Ada')).post();
  const app = await openApp(await people.add('Ben'));
  await app.page.route('**/votes', () => {});
  await app.option('A', poll).tap();
  await expect(app.text(UNCONFIRMED)).toBeVisible();
  await app.page.reload();
  await expect(app.toast).toHaveText("Your vote didn't go through. Try again.");
  await expect(app.option('A', poll)).toHaveAccessibleName('Vote A: Tacos');
});
