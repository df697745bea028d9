import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Choice } from '../../domain/poll';
import type { Option, Poll } from '../../domain/wire/polls';
import { users, type User } from '../accounts/tables';
import type { Db } from '../db/database';
import { notFound } from '../http/refusal';
import { votes } from '../votes/tables';
import { follows, polls, type PollRow } from './tables';
import { canSee } from './visibility';

interface Seen {
  poll: PollRow;
  author: Pick<User, 'handle' | 'displayName' | 'photoPath'> | null;
  myVote: Choice | null;
  isFollowing: boolean;
}

function option(text: string | null, photoPath: string | null): Option | null {
  if (photoPath !== null) return { kind: 'photo', photoPath };
  return text === null ? null : { kind: 'text', text };
}

const REMOVED = {
  votesA: 0,
  votesB: 0,
  winner: null,
  myVote: null,
  author: null,
  isFollowing: false,
  underReview: false,
};

/** The one place where a poll takes the shape that a viewer gets. */
function shape({ poll, author, myVote, isFollowing }: Seen, viewerId: string | null): Poll {
  return {
    id: poll.id,
    question: poll.question,
    optionA: option(poll.textA, poll.photoA),
    optionB: option(poll.textB, poll.photoB),
    audience: poll.audience,
    category: poll.category,
    durationMinutes: poll.durationMinutes,
    createdAt: poll.createdAt.toISOString(),
    closesAt: poll.closesAt.toISOString(),
    status: poll.status,
    votesA: poll.votesA,
    votesB: poll.votesB,
    version: poll.version,
    winner: poll.winner,
    isDaily: poll.dailyDate !== null,
    isMine: viewerId !== null && poll.authorId === viewerId,
    myVote,
    isFollowing,
    underReview: poll.hidden,
    author:
      author?.handle && author.displayName
        ? { ...author, handle: author.handle, displayName: author.displayName }
        : null,
    ...(poll.status === 'deleted' && REMOVED),
  };
}

export interface Selection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

/** Those of the selected polls that the viewer may see. A null viewer is signed out. */
export async function readPolls(
  db: Db,
  viewerId: string | null,
  { where, orderBy = [], limit }: Selection,
): Promise<Poll[]> {
  const rows = await db
    .select({
      poll: polls,
      author: { handle: users.handle, displayName: users.displayName, photoPath: users.photoPath },
      myVote: sql<Choice | null>`(
        select ${votes.choice} from ${votes} where ${and(sql`${votes.voterId} = ${viewerId}`, eq(votes.pollId, polls.id))})`,
      isFollowing: sql<boolean>`exists (
        select from ${follows} where ${and(sql`${follows.userId} = ${viewerId}`, eq(follows.pollId, polls.id))} offset 0)`,
    })
    .from(polls)
    .leftJoin(users, and(eq(users.id, polls.authorId), sql`${polls.audience} = 'friends'`))
    .where(and(where, canSee(viewerId)))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(row => shape(row, viewerId));
}

export async function findPoll(db: Db, viewerId: string | null, id: string): Promise<Poll | undefined> {
  const [poll] = await readPolls(db, viewerId, { where: eq(polls.id, id), limit: 1 });
  return poll;
}

/** Refuses a poll that the viewer may not see exactly as one that does not exist. */
export async function readPoll(db: Db, viewerId: string | null, id: string): Promise<Poll> {
  const poll = await findPoll(db, viewerId, id);
  if (!poll) throw notFound();
  return poll;
}
