import { expect, test } from 'vitest';
import { bundleFaults } from './bundleFaults';

const sound = {
  script: 'fetch(origin + "/polls/"); // see /usr/local/lib',
  bytecodeBytes: 6_000_000,
  sources: ['/app/src/utils/format/date.ts', '/app/node_modules/library/index.js'],
  sourcesContent: ['new Intl.DateTimeFormat()', 'Intl.Segmenter && new Intl.Segmenter()'],
};

test('passes a sound bundle, and leaves libraries to their own feature checks', () => {
  expect(bundleFaults(sound)).toEqual([]);
});

test.each([
  [{ bytecodeBytes: 6_000_001 }, 'over 6 MB'],
  [{ script: 'post("/local/apple-token")' }, '/local/apple-token'],
  [{ script: 'fetch(`${origin}/local/purchase`)' }, '/local/purchase'],
  [{ sourcesContent: ['new Intl.RelativeTimeFormat()'] }, 'date.ts uses Intl.RelativeTimeFormat'],
  [{ sourcesContent: ['crypto.randomUUID()'] }, 'date.ts uses crypto.randomUUID'],
])('refuses %j', (change, fault) => {
  expect(bundleFaults({ ...sound, ...change })).toEqual([expect.stringContaining(fault)]);
});
