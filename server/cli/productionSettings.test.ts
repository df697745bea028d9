import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SETTING_NAMES } from './productionSettings';

test("the operations page's tables name every setting, and no other", () => {
  const section = readFileSync('docs/operations.md', 'utf8').split('\n## Settings\n')[1]!.split('\n#')[0]!;
  const rows = section.split('\n').filter(line => line.startsWith('|'));
  const documented = rows.join().match(/(?<=`)[A-Z][A-Z0-9_]+(?=`)/g)!;
  expect(documented.sort()).toEqual([...SETTING_NAMES].sort());
});

test('the example file names only real settings', () => {
  const named = readFileSync('quick-poll.example.env', 'utf8').match(/(?<=^#?)\w+(?==)/gm)!;
  expect(SETTING_NAMES).toEqual(expect.arrayContaining(named));
});
