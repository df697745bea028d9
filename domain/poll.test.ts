import fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentages, winnerOf } from './poll';

test('1–7 is 12 and 88, and no votes is no percentages and a tie', () => {
  expect(percentages({ votesA: 1, votesB: 7 })).toEqual({ A: 12, B: 88 });
  expect(percentages({ votesA: 0, votesB: 0 })).toBeNull();
  expect(winnerOf({ votesA: 0, votesB: 0 })).toBe('tie');
});

test('percentages add up to 100, are within half a point, and favour neither side', () => {
  const count = fc.oneof(fc.nat(20), fc.nat(10_000_000));
  fc.assert(
    fc.property(count, count, (votesA, votesB) => {
      fc.pre(votesA + votesB > 0);
      const { A, B } = percentages({ votesA, votesB })!;
      expect(A + B).toBe(100);
      expect(Math.abs(A - (100 * votesA) / (votesA + votesB))).toBeLessThanOrEqual(0.5);
      expect(percentages({ votesA: votesB, votesB: votesA })).toEqual({ A: B, B: A });
      if (A !== B) expect(winnerOf({ votesA, votesB })).toBe(A > B ? 'A' : 'B');
    }),
    { seed: 8 },
  );
});
