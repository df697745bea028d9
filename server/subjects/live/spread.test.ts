import { expect, test } from 'vitest';
import { spreadOfCrowd } from './spread';

function answers(asks: number, everyMs: number, sockets: number) {
  let now = 0;
  const next = spreadOfCrowd(() => (now += everyMs));
  return Array.from({ length: asks }, () => next(sockets));
}

test('apps that come back one by one read at once, however many are connected', () => {
  expect(Math.max(...answers(100, 50, 5000))).toBe(10);
});

test('a rush is spread ever wider, up to 12 seconds', () => {
  const spreads = answers(5000, 0.5, 5000);
  expect(spreads).toEqual(spreads.toSorted((a, b) => a - b));
  expect(spreads.at(-1)).toBe(12_000);
});

test('one app that keeps asking cannot hold up a small server', () => {
  expect(Math.max(...answers(5000, 1, 20))).toBe(200);
});
