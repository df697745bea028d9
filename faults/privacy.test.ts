import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '../server/local/standIns/loopback';
import { A_POLL, text } from '../server/testing/client';
import { refusal } from '../server/testing/refusal';
import { expectNothingLost } from './support/invariants';
import { makeDue } from './support/people';
import { rawConnection } from './support/rawConnection';
import { useSite } from './support/site';

const site = useSite();
const WORD = 'marzipan';
const WORDY_POLL = { ...A_POLL, question: `${WORD}?`, optionA: text(`${WORD} "cake"\n    at ${WORD} (x.js:1:1)`) };

async function serveWithBugsnag(changes = {}) {
  const reports: any[] = [];
  const bugsnag = await serveOnLoopback(app => app.post('/', async ({ body }) => String(reports.push(body))));
  onTestFinished(bugsnag.close);
  const server = await site.serve({
    ...changes,
    LOG_LEVEL: 'debug',
    BUGSNAG_API_KEY: 'a'.repeat(32),
    BUGSNAG_NOTIFY_URL: bugsnag.url,
    BUGSNAG_SESSIONS_URL: bugsnag.url,
  });
  return { server, reports };
}

test("logs and error reports hold no token and no user's words, even after database errors", async () => {
  const { server, reports } = await serveWithBugsnag();
  const author = await server.signUp({ displayName: `${WORD} fan`, handle: WORD, email: `${WORD}@example.com` });
  const voter = await server.signUp();
  await author.ok('PUT', '/me/push-token', { token: `${WORD}-phone` });
  const poll = await author.post(WORDY_POLL);
  await site.ledger.vote(voter, poll);
  (await voter.connect()).watch(poll);
  await voter.get(`/users?handle=${WORD}`);
  await voter.ok('POST', '/contacts/matches', { emails: [`${WORD}@example.com`] });
  for (const path of [`/u/${WORD}`, `/${WORD}`, `/app/%zz${WORD}`, `/polls/${WORD}`]) await voter.send('GET', path);
  await voter.send('POST', '/subscription/verify', { platform: 'android', receipt: WORD });
  const garbled = await rawConnection(server, 'GET /me HTTP/1.1', `Authorization: Bearer ${voter.token}`, WORD);
  await expect.poll(garbled.received).toContain('400');

  // PostgreSQL quotes the row in the first error's detail, and the value in the second one's message.
  const internal = refusal(500, 'internal');
  await site.sql('alter table polls add constraint broken check (question is null) not valid');
  expect(await author.send('POST', '/polls', WORDY_POLL)).toMatchObject(internal);
  await site.sql('alter table polls drop constraint broken');
  await site.sql('alter table sessions add constraint broken check (push_token::int > 0) not valid');
  expect(await voter.send('PUT', '/me/push-token', { token: `${WORD}-tablet` })).toMatchObject(internal);
  await site.sql('alter table sessions drop constraint broken');
  await makeDue(site, poll);
  await expectNothingLost(site);
  await server.kill('SIGTERM');

  expect(reports.map(report => report.events[0].exceptions[0].message).sort()).toEqual([
    expect.stringContaining('22P02: update "sessions"'),
    expect.stringContaining('23514: insert into "polls"'),
  ]);
  expect(server.logs()).toHaveLength(server.output().split('\n').length);
  expect(server.logs()).toContainEqual(expect.objectContaining({ level: 50, during: 'POST /polls' }));
  const everything = server.output() + JSON.stringify(reports);
  for (const secret of [WORD, author.token!, voter.token!, site.secret]) {
    expect(everything).not.toContain(secret);
    expect(everything).not.toContain([...Buffer.from(secret)].join());
  }
});

test('a database outage is logged as a warning, and reported to nobody', async () => {
  const { server, reports } = await serveWithBugsnag();
  const author = await server.signUp();
  site.postgres.stop();
  try {
    expect((await author.send('POST', '/polls', WORDY_POLL)).status).toBe(503);
    await expect.poll(server.logs).toContainEqual(expect.objectContaining({ level: 40, during: 'close polls' }));
    expect(await server.kill('SIGTERM')).toBe(0);
  } finally {
    site.postgres.start();
  }
  expect(reports).toEqual([]);
  expect(server.output()).not.toContain(WORD);
});

test('an uncaught error is reported without its properties, and the process stops for its supervisor to restart', async () => {
  const bug = join(site.folder, 'bug.cjs');
  writeFileSync(
    bug,
    "process.on('SIGUSR2', async () => { throw Object.assign(new Error('A bug'), { body: process.env.BODY }); });",
  );
  const { server, reports } = await serveWithBugsnag({ NODE_OPTIONS: `--require "${bug}"`, BODY: WORD });
  const [author, voter] = [await server.signUp(), await server.signUp()];
  await site.ledger.vote(voter, await author.post());

  expect(await server.kill('SIGUSR2')).toBe(1);
  expect(reports).toMatchObject([{ events: [{ exceptions: [{ message: 'A bug' }] }] }]);
  expect(server.output() + JSON.stringify(reports)).not.toContain(WORD);
  await expectNothingLost(site);
});
