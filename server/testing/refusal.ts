import { expect } from 'vitest';

/** For `toMatchObject`: an error answer whose message holds these words. */
export const refusal = (status: number, error: string, words = '') => ({
  status,
  body: { error, message: expect.stringContaining(words) },
});
