import { setTimeout as sleep } from 'node:timers/promises';
import { A_POLL, type Client } from '../../server/testing/client';
import type { Ledger } from './Ledger';
import { addPeople, at, makeDue } from './people';
import type { Site } from './site';

const AUTHORS = 2;
export const FOLLOWERS = 5;
const MOST_POLLS_EACH = 5000;
/** Under the hourly limit on posting. */
const POLLS_PER_AUTHOR = 50;

export interface Stage {
  /** The first two must be subscribers: they post, and the rest vote. */
  people: Client[];
  /** Subscribers who take over the posting in turn, where the clock cannot move on an hour. */
  spareAuthors?: Client[];
  ledger: Ledger;
  /** Read before each poll, so a test can swap a process for its successor. */
  servers: { url: string }[];
  close(poll: { id: string }): Promise<unknown>;
}

export async function productionStage(site: Site, servers: Stage['servers']): Promise<Stage> {
  const people = await addPeople(site, servers[0]!, 32);
  const spareAuthors = await addPeople(site, servers[0]!, (AUTHORS * MOST_POLLS_EACH) / POLLS_PER_AUTHOR);
  return { people, spareAuthors, servers, ledger: site.ledger, close: poll => makeDue(site, poll) };
}

/**
 * Posts, follows, votes and closes until stopped. Every vote goes to every server at once, and two
 * polls in three close with votes on their way.
 */
export function startTraffic({ people, spareAuthors, ledger, servers, close }: Stage) {
  const voters = people.slice(AUTHORS);
  const outcomes = new Set<string>();
  let stopped = false;

  async function note(request: ReturnType<Client['send']>) {
    const answer = await request.catch(() => null);
    outcomes.add(answer ? (answer.body.error ?? 'ok') : 'no answer');
    return answer?.status === 200 ? answer.body : null;
  }

  async function runPoll(author: Client, turn: number) {
    const targets = [...servers];
    const home = targets[turn % targets.length]!;
    const poll = await note(at(home, author).send('POST', '/polls', A_POLL));
    if (!poll) return sleep(50);

    const follow = (voter: Client) => note(at(home, voter).send('PUT', `/polls/${poll.id}/follow`));
    const vote = (voter: Client, place: number) =>
      targets.map(server => note(ledger.vote(at(server, voter), poll, (place + turn) % 3 ? 'A' : 'B')));
    const half = voters.length / 2;
    await Promise.all([...voters.slice(0, FOLLOWERS).map(follow), ...voters.slice(0, half).flatMap(vote)]);
    // The fault under test can strike the close too, and the poll then stays open.
    await Promise.all([...voters.slice(half).flatMap(vote), turn % 3 < 2 && close(poll).catch(() => {})]);
    // Keeps each user under the rate limit.
    await sleep(100);
  }

  const running = people.slice(0, AUTHORS).map(async author => {
    for (let turn = 0; !stopped && turn < MOST_POLLS_EACH; turn++) {
      if (turn % POLLS_PER_AUTHOR === POLLS_PER_AUTHOR - 1) author = spareAuthors?.pop() ?? author;
      await runPoll(author, turn);
    }
  });

  return {
    /** The kinds of answer so far: `ok`, an error code, or `no answer`. */
    outcomes,
    /** Resolves with the kinds of answer seen, other than those that a healthy server gives. */
    async stop() {
      stopped = true;
      await Promise.all(running);
      return [...outcomes].filter(outcome => outcome !== 'ok' && outcome !== 'closed').sort();
    },
  };
}
