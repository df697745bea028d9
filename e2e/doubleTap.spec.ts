import { doubleTap, swipe } from './support/Finger';
import { openSetting, postMany } from './support/profile';
import { expect, test } from './support/test';

for (const gap of [80, 350]) {
  test(`two taps ${gap} ms apart on Accept, Decline, Add or Unblock act once`, async ({ openApp, people }) => {
    const sam = await people.add('Sam');
    for (const name of ['Ada', 'Ben', 'Cyd', 'Dee']) {
      await (await people.add(name)).api('POST /friend-requests', { body: { userId: sam.id } });
    }
    for (const name of ['Eli', 'Fay'])
      await sam.api('POST /users/:id/block', { params: { id: (await people.add(name)).id } });
    await people.add('Gus');
    const app = await openApp(sam, { path: 'friends' });

    await doubleTap(app.button(/^Accept/).first(), gap);
    await expect(app.button(/^Accept/)).toHaveCount(3);
    await doubleTap(app.button(/^Decline/).first(), gap);
    await expect(app.button(/^Accept/)).toHaveCount(2);
    await app.field('Search by handle').fill('gus');
    await doubleTap(app.button('Add Gus'), gap);
    await expect(app.button('Cancel request to Gus')).toBeVisible();
    const { friends, incoming, outgoing } = await sam.api('GET /friends');
    expect([friends.length, incoming.length, outgoing.length]).toEqual([1, 2, 1]);

    await app.button('Back').tap();
    await openSetting(app, 'Blocked');
    await doubleTap(app.button(/^Unblock/).first(), gap);
    await expect(app.button(/^Unblock/)).toHaveCount(1);
  });

  test(`two taps ${gap} ms apart on an option cast one vote and open nothing`, async ({ openApp, people }) => {
    const polls = await postMany(people, 3);
    const sam = await people.add('Sam');
    const app = await openApp(sam);
    await doubleTap(app.option('A', polls[2]), gap);
    await expect(app.option('A', polls[2])).toHaveAccessibleName(/your pick/);
    await expect(app.totalVotes).toHaveCount(0);

    await app.goTo('Quick Pick');
    await doubleTap(app.button('Vote A: Tacos 0'), gap);
    await expect(app.button('Vote A: Tacos 1')).toBeVisible();
    expect((await sam.api('GET /me')).votesCast).toBe(2);
  });
}

test('swipes in quick succession all count', async ({ openApp, people }) => {
  await postMany(people, 5);
  const sam = await people.add('Sam');
  const app = await openApp(sam);
  await app.goTo('Quick Pick');
  for (let card = 0; card < 5; card++) await swipe(app.page, 'left');
  await expect.poll(async () => (await sam.api('GET /me')).votesCast).toBe(5);
});

test('the guard follows the mouse in a wide window, where the app is a column', async ({ openApp, people }) => {
  await postMany(people, 3);
  const sam = await people.add('Sam');
  const app = await openApp(sam, { path: 'quick-pick', viewport: { width: 1280, height: 800 }, isMobile: false });
  await app.button('Vote A: Tacos 0').dblclick();
  await app.button('Vote A: Tacos 1').click();
  await expect(app.button('Vote A: Tacos 2')).toBeVisible();
  await expect.poll(async () => (await sam.api('GET /me')).votesCast).toBe(2);
});

test('a delete that is under way cannot be cancelled or closed', async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  const poll = await ada.post();
  const app = await openApp(ada, { path: `p/${poll.id}` });
  await app.button('Delete poll').tap();
  const letThrough = await app.hold(`**/polls/${poll.id}`);
  await app.button('Delete').tap();
  await expect(app.button('Cancel')).toBeDisabled();
  await expect(app.button('Close')).toBeDisabled();
  await app.page.keyboard.press('Escape');
  await expect(app.heading('Delete this poll?')).toBeVisible();
  letThrough();
  await expect(app.heading('Removed')).toBeVisible();
});
