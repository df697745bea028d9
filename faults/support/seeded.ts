import fc from 'fast-check';

export interface Dice {
  int(): number;
  chance(probability: number): boolean;
  /** Undefined from an empty list. */
  pick<T>(items: readonly T[]): T | undefined;
}

const SIDES = 2 ** 20;

/** Chance that is the same on every run with the same seed. */
export function seeded(seed: number): Dice {
  const [rolls] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(SIDES - 1))), { seed, numRuns: 1 });
  const int = () => rolls!.next().value as number;
  return { int, chance: probability => int() < probability * SIDES, pick: items => items[int() % items.length] };
}
