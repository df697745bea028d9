export const TITLES = ['Cucumber', 'Pickle', 'SourPower', 'TheDecider'] as const;
export type Title = (typeof TITLES)[number];

export const TITLE_NAMES: Record<Title, string> = {
  Cucumber: 'Cucumber',
  Pickle: 'Pickle',
  SourPower: 'Sour Power',
  TheDecider: 'The Decider',
};

export const PICKLE_VOTES = 20;
export const PERSONALITY_VOTES = 100;
export const SOUR_POWER_BELOW = 0.4;
export const DECIDER_FROM = 0.6;

export interface VotingRecord {
  votesCast: number;
  /** Votes on polls that have closed, ties included. */
  closedVotes: number;
  /** Those of them that picked the winner. */
  majorityVotes: number;
}

export function majorityRate({ closedVotes, majorityVotes }: VotingRecord): number | null {
  return closedVotes === 0 ? null : majorityVotes / closedVotes;
}

export function titleFor(record: VotingRecord): Title {
  if (record.votesCast < PICKLE_VOTES) return 'Cucumber';
  const rate = majorityRate(record);
  if (record.votesCast < PERSONALITY_VOTES || rate === null) return 'Pickle';
  if (rate < SOUR_POWER_BELOW) return 'SourPower';
  return rate >= DECIDER_FROM ? 'TheDecider' : 'Pickle';
}
