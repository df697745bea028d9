import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import { deleteAccount } from './deleteAccount';

export function deletionRoutes(route: Route, { db, clock }: { db: Db; clock: Clock }): void {
  route('DELETE /me', async ({ viewer }) => {
    await deleteAccount(db, viewer.id, clock.now());
    return {};
  });
}
