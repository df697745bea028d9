import { eq } from 'drizzle-orm';
import { POLL_CLOSED_MESSAGE } from '../../../domain/errors';
import { lockViewer } from '../accounts/people';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import { notFound, Refusal } from '../../core/refusal';
import { readDaily, readFeed, readOwnPolls } from './feeds';
import { postPoll } from './post';
import { dealQuickPick } from './quickPick';
import { readPoll } from './readPolls';
import { removePolls } from './removePolls';
import { follows, polls } from '../../schema/polls';

export function pollRoutes(route: Route, { db, lists, clock }: { db: Db; lists: Db; clock: Clock }): void {
  route('GET /feed', async ({ viewer, query }) => {
    const [daily, page] = await Promise.all([readDaily(lists, viewer.id), readFeed(lists, viewer.id, query)]);
    return { daily, ...page };
  });

  route('GET /quick-pick', ({ viewer, query }) => dealQuickPick(lists, viewer.id, query.cursor, clock.now()));

  route('GET /me/polls', ({ viewer, query }) => readOwnPolls(lists, viewer.id, query));

  route('POST /polls', async ({ viewer, body, headers }) => {
    const id = await postPoll(db, clock, {
      authorId: viewer.id,
      poll: body,
      idempotencyKey: headers['idempotency-key'],
    });
    return readPoll(db, viewer.id, id);
  });

  route('GET /polls/:id', ({ viewer, params }) => readPoll(db, viewer.id, params.id));

  route('DELETE /polls/:id', async ({ viewer, params }) => {
    const { isMine } = await readPoll(db, viewer.id, params.id);
    if (!isMine) throw new Refusal('forbidden', 'Only its author can delete a poll.');
    await db.transaction(tx => removePolls(tx, eq(polls.id, params.id), clock.now()));
    return readPoll(db, viewer.id, params.id);
  });

  route('PUT /polls/:id/follow', ({ viewer, params }) =>
    db.transaction(async tx => {
      // Holds the close back, so an accepted follow always gets the result.
      await tx.select({ id: polls.id }).from(polls).where(eq(polls.id, params.id)).for('key share');
      const { status, isFollowing } = await readPoll(tx, viewer.id, params.id);
      if (status === 'deleted') throw notFound();
      if (status === 'closed' && !isFollowing) throw new Refusal('closed', POLL_CLOSED_MESSAGE);
      await lockViewer(tx, viewer.id);
      await tx.insert(follows).values({ pollId: params.id, userId: viewer.id }).onConflictDoNothing();
      return {};
    }),
  );
}
