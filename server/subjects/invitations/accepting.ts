import { and, eq, gt, lt, ne, not, or, sql } from 'drizzle-orm';
import { INVITATION_PLACES } from '../../../domain/limits';
import type { Person } from '../../../domain/wire/friends';
import type { Poll } from '../../../domain/wire/polls';
import { notFound } from '../../core/refusal';
import type { Db } from '../../db/database';
import { users } from '../../schema/accounts';
import { arrivals, invitations } from '../../schema/invitations';
import { IS_OPEN, polls } from '../../schema/polls';
import { isMember, lockUsers, person } from '../accounts/people';
import { areFriends, befriend, hasRebuffed, isFriendOf } from '../friends/friendships';
import { readPoll } from '../polls/readPolls';
import { hasBlockedByName } from '../visibility/feedConditions';

interface Offer {
  pollId: string;
  author: Person;
}

/** What the token offers this viewer. Whatever stands in the way, the refusal is the same, so it tells nothing. */
export async function readOffer(db: Db, viewerId: string, token: string, now: Date): Promise<Offer> {
  // Only a block by name counts: if a block of a public poll's author did, this would say who that author is.
  const isWelcome = and(
    ne(users.id, viewerId),
    not(hasBlockedByName(users.id, viewerId)),
    not(hasBlockedByName(viewerId, users.id)),
    or(
      isFriendOf(users.id, viewerId),
      and(lt(invitations.brought, INVITATION_PLACES), not(hasRebuffed(users.id, viewerId))),
    ),
  );
  const [offer] = await db
    .select({ pollId: polls.id, author: person })
    .from(invitations)
    .innerJoin(polls, and(eq(polls.id, invitations.pollId), IS_OPEN, gt(polls.closesAt, now), not(polls.hidden)))
    .innerJoin(users, and(eq(users.id, polls.authorId), isMember))
    .where(and(eq(invitations.token, token), isWelcome));
  if (!offer) throw notFound();
  return offer;
}

export async function accept(tx: Db, viewerId: string, token: string, now: Date): Promise<Poll> {
  const { author } = await readOffer(tx, viewerId, token, now);
  if ((await lockUsers(tx, [viewerId, author.id])).length < 2) throw notFound();
  // Read again under the author's lock, which every other arrival, removal and revocation takes too.
  const { pollId } = await readOffer(tx, viewerId, token, now);
  if (!(await areFriends(tx, viewerId, author.id))) {
    await befriend(tx, viewerId, author.id, now);
    const firstTime = await tx
      .insert(arrivals)
      .values({ pollId, userId: viewerId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    await tx
      .update(invitations)
      .set({ brought: sql`${invitations.brought} + ${firstTime.length}` })
      .where(eq(invitations.pollId, pollId));
  }
  return readPoll(tx, viewerId, pollId);
}

/** For the author and their friends, the link in a chat goes on leading to the poll, and so to its result. */
export async function readInvitedPoll(db: Db, viewerId: string, token: string): Promise<Poll> {
  const [invitation] = await db.select().from(invitations).where(eq(invitations.token, token));
  if (!invitation) throw notFound();
  const poll = await readPoll(db, viewerId, invitation.pollId);
  if (poll.status === 'deleted') throw notFound();
  return poll;
}
