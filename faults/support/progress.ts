import { expect } from 'vitest';

/** Waits until a count has risen by `step`. */
export async function risen(count: () => number | Promise<number>, step = 1) {
  const start = await count();
  await expect.poll(count, { interval: 5 }).toBeGreaterThanOrEqual(start + step);
}
