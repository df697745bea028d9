import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { photo, type Client } from '../../testing/client';
import { aJpeg } from '../../testing/pictures';
import { useServer } from '../../testing/testServer';

const server = useServer();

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

test('the Daily Poll counts as reviewed', async () => {
  const [bystander, ...reporters] = await server.signUpMany(7);
  const { daily } = await bystander.get('/feed?scope=public');

  for (const reporter of reporters) expect((await report(reporter, daily)).status).toBe(200);

  expect((await bystander.get('/feed?scope=public')).daily.id).toBe(daily.id);
  expect((await reporters[0].get('/feed?scope=public')).daily).toBeNull();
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
