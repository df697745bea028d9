import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import { blockAuthor, blockUser, listBlocks, unblock } from './blocking';
import { reportPoll, reportUser } from './reporting';

interface Needs {
  db: Db;
  clock: Clock;
  supportEmail: string;
}

export function safetyRoutes(route: Route, { db, clock, supportEmail }: Needs): void {
  async function commit(work: (tx: Db) => Promise<void>): Promise<Record<string, never>> {
    await db.transaction(work);
    return {};
  }

  route('POST /polls/:id/reports', ({ viewer, params, body: { reason } }) =>
    commit(tx => reportPoll(tx, params.id, { reporterId: viewer.id, reason, createdAt: clock.now() }, supportEmail)),
  );
  route('POST /users/:id/reports', ({ viewer, params, body: { reason } }) =>
    commit(tx => reportUser(tx, params.id, { reporterId: viewer.id, reason, createdAt: clock.now() })),
  );
  route('POST /polls/:id/block-author', ({ viewer, params }) =>
    db.transaction(tx => blockAuthor(tx, viewer.id, params.id, clock.now())),
  );
  route('POST /users/:id/block', ({ viewer, params }) =>
    commit(tx => blockUser(tx, viewer.id, params.id, clock.now())),
  );
  route('GET /blocks', async ({ viewer }) => ({ blocks: await listBlocks(db, viewer.id) }));
  route('DELETE /blocks/:id', ({ viewer, params }) => commit(tx => unblock(tx, viewer.id, params.id, clock.now())));
}
