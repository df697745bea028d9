import { expect, test } from 'vitest';
import { reports } from '../../schema/moderation';
import { useServer } from '../../testing/testServer';

const server = useServer();

test("a Friends page is full and in order when many friends' latest polls are not shown", async () => {
  const [viewer, ...friends] = await server.signUpMany(27);
  const shown = [];
  for (const friend of friends) {
    await friend.befriend(viewer);
    await server.advance(1);
    shown.unshift((await friend.post({ audience: 'friends' })).id);
  }
  await server.advance(1);
  for (const friend of friends.slice(0, 23)) {
    const latest = await friend.post({ audience: 'friends' });
    // Stored directly, since nobody may report this many in a day.
    await server.db
      .insert(reports)
      .values({ reporterId: viewer.id, pollId: latest.id, reason: 'Unkind', createdAt: server.clock.now() });
  }

  expect((await viewer.get('/feed?scope=friends')).polls).toHaveLength(20);
  expect((await viewer.allPolls('/feed?scope=friends')).map(poll => poll.id)).toEqual(shown);
});
