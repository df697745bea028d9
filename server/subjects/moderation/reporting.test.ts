import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { photo, type Client } from '../../testing/client';
import { operatorOf } from '../../testing/operator';
import { phonesOn } from '../../testing/phones';
import { aJpeg } from '../../testing/pictures';
import { useServer } from '../../testing/testServer';

const server = useServer();
const operator = operatorOf(server);
const phones = phonesOn(server);

const report = (reporter: Client, poll: { id: string }, reason: unknown = 'Spam') =>
  reporter.send('POST', `/polls/${poll.id}/reports`, { reason });
const ids = async (viewer: Client, path: string) => (await viewer.allPolls(path)).map(poll => poll.id);
const answer = ({ status, body }) => ({ status, body });

test('a reporter stops seeing the poll in feeds and Quick Pick at once, and nobody else does', async () => {
  const [author, reporter, bystander] = await server.signUpMany(3);
  await author.befriend(reporter);
  const [open, amongFriends] = [await author.post(), await author.post({ audience: 'friends' })];
  expect(await ids(reporter, '/quick-pick')).toEqual(expect.arrayContaining([open.id, amongFriends.id]));

  await report(reporter, open);
  await report(reporter, amongFriends);

  for (const path of ['/feed?scope=public', '/feed?scope=friends', '/quick-pick']) {
    expect((await ids(reporter, path)).filter(id => id === open.id || id === amongFriends.id)).toEqual([]);
  }
  expect(await ids(bystander, '/feed?scope=public')).toContain(open.id);
  expect(await author.get(`/polls/${open.id}`)).toEqual(open);
});

test('the fifth reporter hides a poll from all but its author', async () => {
  const [author, bystander, fifth, ...firstFour] = await server.signUpMany(7);
  const photoPath = await author.upload(await aJpeg());
  const poll = await author.post({ optionA: photo(photoPath) });
  for (const reporter of [...firstFour, ...firstFour]) expect((await report(reporter, poll)).status).toBe(200);
  expect((await bystander.get(`/polls/${poll.id}`)).underReview).toBe(false);

  await report(fifth, poll);

  const missing = answer(await bystander.send('GET', `/polls/${randomUUID()}`));
  expect(answer(await bystander.send('GET', `/polls/${poll.id}`))).toEqual(missing);
  expect(answer(await bystander.send('GET', `/media/${photoPath}`))).toEqual(missing);
  expect(answer(await bystander.vote(poll))).toEqual(missing);
  expect(await ids(bystander, '/feed?scope=public')).not.toContain(poll.id);
  expect(await author.get(`/polls/${poll.id}`)).toMatchObject({ underReview: true, optionA: photo(photoPath) });
});

test('five simultaneous reporters hide a poll, and one reporter five times over does not', async () => {
  const [author, ...reporters] = await server.signUpMany(6);
  const [byFive, byOne] = [await author.post(), await author.post()];

  const answers = await Promise.all(
    reporters.flatMap(reporter => [report(reporter, byFive), report(reporters[0], byOne)]),
  );

  expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect((await author.get(`/polls/${byFive.id}`)).underReview).toBe(true);
  expect((await author.get(`/polls/${byOne.id}`)).underReview).toBe(false);
});

test('reports of the Daily Poll reach the operator, and never hide it', async () => {
  const [bystander, ...reporters] = await server.signUpMany(7);
  const { daily } = await bystander.get('/feed?scope=public');

  for (const reporter of reporters) expect((await report(reporter, daily)).status).toBe(200);

  expect((await bystander.get('/feed?scope=public')).daily.id).toBe(daily.id);
  expect((await reporters[0].get('/feed?scope=public')).daily).toBeNull();
  expect(await operator.waitingOn(daily)).toHaveLength(6);
  await operator.restore(daily);
  expect(await operator.waitingOn(daily)).toEqual([]);
});

test('a poll out of sight is refused like a missing one, whether reported or blocked', async () => {
  const [author, stranger] = await server.signUpMany(2);
  const amongFriends = await author.post({ audience: 'friends' });

  for (const act of ['reports', 'block-author']) {
    const attempt = async (id: string) =>
      answer(await stranger.send('POST', `/polls/${id}/${act}`, { reason: 'Spam' }));
    const missing = await attempt(randomUUID());
    expect(missing.status).toBe(404);
    expect(await attempt(amongFriends.id)).toEqual(missing);
    expect(await attempt('not-an-id')).toEqual(missing);
  }
});

test('a report needs a usable reason, and someone else as its subject', async () => {
  const [author, reporter] = await server.signUpMany(2);
  const poll = await author.post();

  for (const reason of ['  ', 'x'.repeat(501), 'nul\0', 7]) {
    expect((await report(reporter, poll, reason)).body).toMatchObject({ error: 'invalid', field: 'reason' });
  }
  expect((await report(author, poll)).body.error).toBe('own_poll');
  const reportUser = (id: string) => reporter.send('POST', `/users/${id}/reports`, { reason: 'Rude' });
  expect((await reportUser(reporter.id)).body.error).toBe('invalid');
  expect((await reportUser(randomUUID())).body.error).toBe('not_found');
  expect((await reportUser(author.id)).status).toBe(200);
});

test('reports sent again after a review reach the operator, without hiding the poll again', async () => {
  const [author, ...reporters] = await server.signUpMany(6);
  const poll = await author.post();
  for (const reporter of reporters) await report(reporter, poll);
  await operator.restore(poll);

  for (const reporter of reporters) await report(reporter, poll, 'Look again');

  expect(await operator.waitingOn(poll)).toEqual(Array(5).fill('Look again'));
  expect((await author.get(`/polls/${poll.id}`)).underReview).toBe(false);
});

test('new words join a report that still waits, and a retry adds nothing', async () => {
  const [author, reporter] = await server.signUpMany(2);
  const poll = await author.post();

  for (const reason of ['Spam', 'Spam', 'My address', 'My address']) {
    await report(reporter, poll, reason);
    await reporter.ok('POST', `/users/${author.id}/reports`, { reason });
  }

  for (const subject of [poll, author]) expect(await operator.waitingOn(subject)).toEqual(['Spam | My address']);
});

test('an account files 10 poll reports a day; past that a block still works, and files none', async () => {
  const [author, reporter] = await server.signUpMany(2);
  await author.subscribe();
  const [blocked, ...polls] = await Promise.all(Array.from({ length: 12 }, () => author.post()));

  const answers = await Promise.all(polls.map(poll => report(reporter, poll)));

  const [refused, ...more] = answers.filter(({ status }) => status !== 200);
  expect(more).toEqual([]);
  expect(refused).toMatchObject({
    status: 429,
    body: { message: expect.stringMatching(/10 poll reports a day.* \S+@\S+/) },
  });
  const [filed, unfiled] = [200, 429].map(status => polls[answers.findIndex(one => one.status === status)]);
  expect((await report(reporter, filed)).status).toBe(200);
  for (let tries = 0; tries < 2; tries++) {
    expect(await reporter.ok('POST', `/polls/${blocked.id}/block-author`)).toEqual({ unreported: true });
  }
  expect(await operator.waitingOn(blocked)).toEqual([]);
  expect(await ids(reporter, '/feed?scope=public')).not.toContain(blocked.id);
  await reporter.ok('POST', `/users/${author.id}/reports`, { reason: 'All of it' });

  await server.advance(Number(refused.headers.get('retry-after')));
  expect((await report(reporter, unfiled)).status).toBe(200);
});

test('a followed poll sends no result to whoever reported or blocked it, and they cannot follow it again', async () => {
  const author = await server.signUp();
  const followers = [await phones.signUp(), await phones.signUp(), await phones.signUp()];
  const poll = await author.post();
  for (const follower of followers) await follower.ok('PUT', `/polls/${poll.id}/follow`);

  await report(followers[0], poll);
  await followers[1].ok('POST', `/polls/${poll.id}/block-author`);
  for (const follower of followers.slice(0, 2)) {
    expect((await follower.send('PUT', `/polls/${poll.id}/follow`)).body.error).toBe('forbidden');
  }
  await server.advanceTo(poll.closesAt);

  const heard = await Promise.all(followers.map(follower => follower.heard('result')));
  expect(heard.map(pushes => pushes.length)).toEqual([0, 0, 1]);
});

test("an author is told of a hide, a restore and a removal, with the operator's reason and no reporter's words", async () => {
  const [author, reporters] = [await phones.signUp(), await server.signUpMany(5)];
  const poll = await author.post();
  const socket = await author.connect();
  async function isToldOf(notice: string, act: () => Promise<unknown>) {
    socket.events.length = 0;
    await act();
    await expect
      .poll(() => socket.events.flatMap(event => event.topics))
      .toEqual(expect.arrayContaining(['ownPolls', 'activity']));
    const { items } = await author.get('/activity');
    expect(items.find(item => item.type === 'moderation')).toMatchObject({ pollId: poll.id, notice });
  }

  await isToldOf('hidden', () => Promise.all(reporters.map(reporter => report(reporter, poll, 'My own words'))));
  await server.advanceTo(poll.closesAt);
  expect(await author.heard('result')).toEqual([]);
  await isToldOf('restored', () => operator.restore(poll));
  await operator.restore(poll);
  expect(await author.heard('result')).toHaveLength(1);
  await isToldOf('removed', () => operator.remove(poll, 'privacy'));
  await operator.remove(poll, 'spam');

  const told = [await author.get('/activity'), await author.get('/me/polls?status=closed')];
  expect(told[1].polls).toMatchObject([{ id: poll.id, status: 'deleted', removal: 'privacy' }]);
  expect(JSON.stringify(told)).not.toContain('My own words');
  expect(await reporters[0].get(`/polls/${poll.id}`)).toMatchObject({ status: 'deleted', removal: null });
  socket.close();
});

test('the report or block that hid a poll can be sent again, for an app that lost the answer', async () => {
  const [author, blocker, ...reporters] = await server.signUpMany(6);
  const poll = await author.post();
  const sendAll = () =>
    Promise.all([blocker.send('POST', `/polls/${poll.id}/block-author`), ...reporters.map(one => report(one, poll))]);
  await sendAll();
  expect((await author.get(`/polls/${poll.id}`)).underReview).toBe(true);

  expect((await sendAll()).map(answer)).toEqual(Array(5).fill({ status: 200, body: {} }));
});
