import { expect, test } from 'vitest';
import { bundleFaults } from './bundleFaults';

const section = (source: string, content: string) => ({ map: { sources: [source], sourcesContent: [content] } });

const sound = {
  script: 'fetch(origin + "/polls/"); // see /usr/local/lib',
  bytecodeBytes: 6_000_000,
  sections: [
    section('src/date.ts', '/** No Intl.PluralRules. */ new Intl.DateTimeFormat() // Nor Intl.Locale'),
    section('node_modules/a/index.js', 'Intl.Segmenter'),
  ],
};

test('passes a sound bundle, whatever its comments and libraries mention', () => {
  expect(bundleFaults(sound)).toEqual([]);
});

test.each([
  [{ bytecodeBytes: 6_000_001 }, 'over 6 MB'],
  [{ script: 'post("/local/apple-token")' }, '/local/apple-token'],
  [{ script: 'fetch(`${origin}/local/purchase`)' }, '/local/purchase'],
  [{ sections: [section('src/date.ts', 'new Intl.RelativeTimeFormat()')] }, 'date.ts uses Intl.RelativeTimeFormat'],
  [{ sections: [section('src/date.ts', 'crypto.randomUUID()')] }, 'date.ts uses crypto.randomUUID'],
])('refuses %j', (change, fault) => {
  expect(bundleFaults({ ...sound, ...change })).toEqual([expect.stringContaining(fault)]);
});
