import { expect, test } from 'vitest';
import { CATEGORIES } from '../../../../domain/poll';
import { checkText, TEXT_RULES } from '../../../../domain/text';
import { isOffensive } from '../../wordFilter/wordFilter';
import { DILEMMAS } from './dilemmas';

test('the bank lasts a leap year and covers every category', () => {
  expect(DILEMMAS.length).toBeGreaterThanOrEqual(366);
  expect(new Set(DILEMMAS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test('no two days in a row share a category, even when the bank starts over', () => {
  expect(DILEMMAS.filter(({ category }, day) => category === DILEMMAS.at(day - 1).category)).toEqual([]);
});

test('no id or question repeats', () => {
  expect(new Set(DILEMMAS.map(({ id }) => id)).size).toBe(DILEMMAS.length);
  expect(new Set(DILEMMAS.map(({ text }) => text)).size).toBe(DILEMMAS.length);
});

test('no two dilemmas share most of their words', () => {
  const bags = DILEMMAS.map(({ id, text, optionA, optionB }) => ({
    id,
    words: new Set(`${text} ${optionA} ${optionB}`.toLowerCase().match(/\p{L}+/gu)),
  }));
  const overlap = (one, other) => [...one].filter(word => other.has(word)).length / new Set([...one, ...other]).size;
  const alike = bags.flatMap((one, index) =>
    bags
      .slice(0, index)
      .filter(other => overlap(one.words, other.words) > 0.5)
      .map(other => [one.id, other.id]),
  );
  expect(alike).toEqual([]);
});

test('each one could be posted as a public poll, word for word', () => {
  for (const { text, optionA, optionB } of DILEMMAS) {
    expect(checkText({ ...TEXT_RULES.question, min: 1 }, text)).toEqual({ value: text, problem: null });
    expect(checkText(TEXT_RULES.optionA, optionA)).toEqual({ value: optionA, problem: null });
    expect(checkText(TEXT_RULES.optionB, optionB)).toEqual({ value: optionB, problem: null });
    expect(optionA).not.toBe(optionB);
    expect([text, optionA, optionB].filter(isOffensive)).toEqual([]);
  }
});
