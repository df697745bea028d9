import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import { editProfile } from './editProfile';
import { suggestHandle } from './handles';
import { readMe } from './me';

export function profileRoutes(route: Route, { db, clock }: { db: Db; clock: Clock }): void {
  route('GET /me', ({ viewer }) => readMe(db, viewer.id, clock.now()));

  route('GET /me/free-handle', async ({ query }) => ({ handle: await suggestHandle(db, query.name, clock.now()) }));

  route('PATCH /me', async ({ viewer, body }) => {
    await editProfile(db, viewer.id, body, clock.now());
    return readMe(db, viewer.id, clock.now());
  });
}
