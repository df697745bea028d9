import type { FastifyInstance } from 'fastify';
import type { NewOption } from '../../../domain/wire/polls';
import { signInAs, type TestAccount } from './accounts';
import { tolerate, type LocalApi } from './localApi';
import { SAMPLE_ASKER, SAMPLE_FRIENDS, type SamplePerson } from './people';
import { drawPicture } from './pictures';
import { SAMPLE_POLLS, type SampleOption, type SamplePoll } from './polls';

/** Samples subscribe, since their polls use every duration. */
async function arrive(app: FastifyInstance, sample: SamplePerson): Promise<LocalApi> {
  const api = await signInAs(app, sample.handle);
  const me = await api('PATCH /me', { body: sample });
  if (!me.isPro) {
    const { receipt } = await api('POST /local/purchase', { body: { userId: me.id, platform: 'ios' } });
    await api('POST /subscription/verify', { body: { platform: 'ios', receipt } });
  }
  return api;
}

/** Requests that cross become a friendship. Someone who blocked the other stays apart. */
async function befriend(one: LocalApi, other: LocalApi): Promise<void> {
  const [first, second] = await Promise.all([one('GET /me'), other('GET /me')]);
  const { friends } = await one('GET /friends');
  if (friends.some(({ id }) => id === second.id)) return;
  await one('POST /friend-requests', { body: { userId: second.id } }).catch(tolerate('forbidden'));
  await other('POST /friend-requests', { body: { userId: first.id } }).catch(tolerate('forbidden'));
}

async function optionFor(author: LocalApi, option: SampleOption): Promise<NewOption> {
  if (typeof option === 'string') return { kind: 'text', text: option };
  return {
    kind: 'photo',
    caption: option.caption,
    ...(await author('POST /media', { body: await drawPicture(option.picture) })),
  };
}

/** Someone who has blocked the author cannot see the poll. */
async function voteAndFollow(api: LocalApi, id: string): Promise<void> {
  const body = { choice: 'A', via: 'feed' };
  if (await api('POST /polls/:id/votes', { id, body }).catch(tolerate('not_found'))) {
    await api('PUT /polls/:id/follow', { id });
  }
}

/** Leaves out a poll that is still open from last time, or for which the week's photo polls are used up. */
async function post(
  { options: [a, b], votes, decision, ...poll }: SamplePoll,
  author: LocalApi,
  voters: LocalApi[],
  testers: LocalApi[],
): Promise<boolean> {
  const open = await author('GET /me/polls', { query: { status: 'open' } });
  if (open.polls.some(({ question }) => question === poll.question)) return false;

  const body = { ...poll, optionA: await optionFor(author, a), optionB: await optionFor(author, b) };
  const posted = await author('POST /polls', { body }).catch(tolerate('quota'));
  if (!posted) return false;
  for (const [turn, choice] of [...votes].entries()) {
    await voters[turn]?.('POST /polls/:id/votes', { id: posted.id, body: { choice, via: 'feed' } });
  }
  if (decision) {
    for (const tester of testers) await voteAndFollow(tester, posted.id);
    await author('PUT /polls/:id/decision', { id: posted.id, body: { decision } });
  }
  return true;
}

/** Makes the sample people, befriends the test accounts, and returns how many polls it posted. */
export async function addSamples(app: FastifyInstance, accounts: TestAccount[]): Promise<number> {
  const friends = await Promise.all(SAMPLE_FRIENDS.map(sample => arrive(app, sample)));
  for (const [at, friend] of friends.entries()) {
    for (const other of friends.slice(at + 1)) await befriend(friend, other);
  }

  const asker = await arrive(app, SAMPLE_ASKER);
  const testers: LocalApi[] = [];
  for (const account of accounts) {
    const api = await signInAs(app, account.sub);
    testers.push(api);
    for (const friend of friends) await befriend(api, friend);
    await asker('POST /friend-requests', { body: { userId: account.id } });
  }

  let posted = 0;
  for (const [turn, poll] of SAMPLE_POLLS.entries()) {
    const author = friends[turn % friends.length]!;
    const voters = friends.filter(friend => friend !== author);
    if (await post(poll, author, voters, testers)) posted += 1;
  }
  for (const tester of testers) await tester('POST /auth/sign-out');
  return posted;
}

/** Each sample friend votes on what Quick Pick deals them from the test accounts. Returns the number of votes. */
export async function castSampleVotes(app: FastifyInstance): Promise<number> {
  let cast = 0;
  for (const sample of SAMPLE_FRIENDS) {
    const api = await arrive(app, sample);
    const { polls } = await api('GET /quick-pick');
    for (const { id, question } of polls) {
      if (SAMPLE_POLLS.some(poll => poll.question === question)) continue;
      const body = { choice: Math.random() < 0.5 ? 'A' : 'B', via: 'feed' };
      if (await api('POST /polls/:id/votes', { id, body }).catch(tolerate('closed', 'not_found'))) cast += 1;
    }
  }
  return cast;
}
