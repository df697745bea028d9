import type { Audience, Category, Decision, Duration } from '../../../domain/poll';
import type { Picture } from './pictures';

export type SampleOption = string | { picture: Picture; caption: string };

export interface SamplePoll {
  question: string;
  options: [SampleOption, SampleOption];
  audience: Audience;
  category: Category;
  durationMinutes: Duration;
  /** One letter for each sample friend who votes. */
  votes: string;
  /** Test accounts vote on and follow a poll that has one, which fills their Voted list and their Activity. */
  decision?: Decision;
}

const rows: [string, SampleOption, SampleOption, Audience, Category, Duration, string, Decision?][] = [
  ['A €400 bonus just landed.', 'Save it', 'Weekend in Lisbon', 'public', 'Money', 4320, 'BBAB'],
  ['Same pay, two offers. Which?', 'Four long days', 'Five days, all remote', 'public', 'Work', 1440, 'ABAB'],
  ['My flatmate ate my leftovers again.', 'Say something', 'Buy a mini fridge', 'friends', 'Relationships', 360, 'AAB'],
  [
    'Which one will survive me?',
    { picture: 'cactus', caption: 'The cactus' },
    { picture: 'leafyPlant', caption: 'The leafy one' },
    'public',
    'Other',
    1440,
    'AAAB',
  ],
  ['One free evening.', 'Karaoke', 'Board games', 'public', 'Fun', 360, 'B'],
  [
    'Where should we go in June?',
    { picture: 'beach', caption: 'The coast' },
    { picture: 'cabin', caption: 'A mountain cabin' },
    'friends',
    'Travel',
    4320,
    'BAB',
  ],
  ['The waiter is coming. Quick!', 'Tacos', 'Ramen', 'public', 'Food', 15, 'ABA', 'A'],
  ['Birthday cake for Saturday?', 'Lemon drizzle', 'Chocolate fudge', 'friends', 'Food', 60, 'BBAB', 'B'],
  [
    'First date tonight. Which jumper?',
    { picture: 'stripedJumper', caption: 'Navy stripes' },
    { picture: 'zigzagJumper', caption: 'Rust zigzag' },
    'public',
    'Fashion',
    60,
    'ABBB',
  ],
  ['Do I finally get a fringe?', 'Do it', 'Put the scissors down', 'friends', 'Fashion', 1440, 'AB'],
];

export const SAMPLE_POLLS: SamplePoll[] = rows.map(
  ([question, a, b, audience, category, durationMinutes, votes, decision]) => ({
    question,
    options: [a, b],
    audience,
    category,
    durationMinutes,
    votes,
    decision,
  }),
);
