import { expect, test, vi } from 'vitest';
import { inGroups, sharedLookUp } from './groups';

function heldGroups() {
  const seen: string[][] = [];
  let release = () => {};
  const groups = inGroups<string>(
    item => item[0],
    group => {
      seen.push(group);
      return new Promise(resolve => (release = resolve));
    },
  );
  const next = async () => {
    const count = seen.length;
    release();
    await vi.waitUntil(() => seen.length > count, { interval: 1, timeout: 10_000 });
    return seen.at(-1);
  };
  return { groups, next };
}

test('what arrives during one group makes up the next, with one item per key, in order', async () => {
  const { groups, next } = heldGroups();
  groups.add('a1');
  expect(await next()).toEqual(['a1']);
  ['a2', 'b1', 'a3', 'c1'].forEach(groups.add);
  expect(await next()).toEqual(['a2', 'b1', 'c1']);
  expect(await next()).toEqual(['a3']);
});

test('clearing takes out only what is still waiting', async () => {
  const { groups, next } = heldGroups();
  ['a1', 'a2'].forEach(groups.add);
  await next();
  expect(groups.clear()).toEqual(['a2']);
  groups.add('b1');
  expect(await next()).toEqual(['b1']);
});

test('a crowd is split into even groups', async () => {
  const { groups, next } = heldGroups();
  for (let n = 0; n < 64; n++) groups.add(String.fromCharCode(48 + n));
  expect([(await next())?.length, (await next())?.length]).toEqual([32, 32]);
});

test('questions asked together share a look-up, and a failure reaches them all but no later one', async () => {
  const lookUp = vi.fn(async (numbers: number[]) => numbers.map(n => n * 2));
  const { ask } = sharedLookUp(lookUp);
  expect(await Promise.all([1, 2, 2].map(ask))).toEqual([2, 4, 4]);
  expect(lookUp).toHaveBeenCalledOnce();

  lookUp.mockRejectedValueOnce(new Error('down'));
  expect(await Promise.allSettled([3, 4].map(ask))).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await ask(5)).toBe(10);
});
