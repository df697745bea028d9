import { launchStores, never, pass } from '../../../jest/app/launchStores';

import { network } from '../../../jest/app/network';

const someone = (n: number) => ({ id: `id${n}`, handle: `friend_${n}`, displayName: `Friend ${n}`, photoPath: null });
const circleOf = (friends: unknown[], nextCursor: string | null = null) => ({
  friends,
  incoming: [],
  outgoing: [],
  nextCursor,
});

test('with 5,000 friends, the last page counts as much as the first', async () => {
  const all = Array.from({ length: 5000 }, (_, n) => someone(n));
  const page = ({ query }: any) => {
    const from = Number(query.get('cursor'));
    return circleOf(all.slice(from, from + 500), from + 500 < all.length ? String(from + 500) : null);
  };
  const { friends, refresher } = await launchStores({ routes: { 'GET /friends': page } });
  refresher.show(friends.circle);
  await pass();
  expect(friends.circle.value.friends).toEqual(all);
  expect([4999, 5000].map(n => friends.relationTo(someone(n)).kind)).toEqual(['friend', 'none']);

  all.pop();
  network.socket.receive('me:changed', { topics: ['friends'] });
  await pass(500);
  expect(friends.relationTo(someone(4999)).kind).toBe('none');
});

test.each([
  [[], 'Friend removed'],
  [[someone(1)], "Your friend wasn't removed. Try again."],
])('a removal with no answer is checked after a restart, and not sent again (%#)', async (left, told) => {
  const first = await launchStores({ routes: { 'DELETE /friends/:id': never } });
  void first.friends.remove(someone(1));
  await pass(3000);
  expect(first.friends.isUnconfirmed(someone(1))).toBe(true);

  const routes = { 'GET /friends': () => circleOf(left), 'DELETE /friends/:id': () => ({}) };
  const { notices } = await launchStores({ sameAs: first.phone, routes });
  expect(notices.current.message).toBe(told);
  expect(network.bodiesSentTo('DELETE /friends/:id')).toEqual([]);
});
