import { and, eq, lte, not } from 'drizzle-orm';
import type { Clock } from '../../core/clock';
import { noteChange } from '../../db/changes';
import type { Db, ListsDb } from '../../db/database';
import type { Route } from '../../http/api';
import { activity } from '../../schema/activity';
import { countUnread, readActivity } from './readActivity';

async function markRead(tx: Db, userId: string, upTo: Date): Promise<void> {
  const marked = await tx
    .update(activity)
    .set({ isRead: true })
    .where(and(eq(activity.userId, userId), lte(activity.createdAt, upTo), not(activity.isRead)))
    .returning({ kind: activity.kind });
  if (marked.length > 0) await noteChange(tx, [userId], ['activity']);
}

export function activityRoutes(route: Route, { db, lists, clock }: { db: Db; lists: ListsDb; clock: Clock }): void {
  route('GET /activity', ({ viewer, query }) => readActivity(lists, viewer.id, query.cursor, clock.now()));

  route('GET /activity/unread', async ({ viewer }) => ({ unread: await countUnread(lists, viewer.id, clock.now()) }));

  route('POST /activity/read', async ({ viewer, body }) => {
    await db.transaction(tx => markRead(tx, viewer.id, new Date(body.upTo)));
    return {};
  });
}
