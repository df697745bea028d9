import { expect, test } from 'vitest';
import { titleFor } from './titles';

test.each([
  [19, 19, 19, 'Cucumber'],
  [20, 0, 0, 'Pickle'],
  [99, 99, 99, 'Pickle'],
  [100, 0, 0, 'Pickle'],
  [100, 100, 39, 'SourPower'],
  [100, 100, 40, 'Pickle'],
  [100, 15, 6, 'Pickle'],
  [100, 100, 59, 'Pickle'],
  [100, 100, 60, 'TheDecider'],
  [100, 15, 9, 'TheDecider'],
])('%i votes, %i on closed polls, %i with the winner is %s', (votesCast, closedVotes, majorityVotes, title) => {
  expect(titleFor({ votesCast, closedVotes, majorityVotes })).toBe(title);
});
