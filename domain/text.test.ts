import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkHandle } from './handle';
import { checkText, cleanText, TEXT_RULES } from './text';

const option = (typed: string) => checkText(TEXT_RULES.optionA, typed);

test.each(['a', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🇯🇵', 'e\u0301', '한', 'ع'])(
  '80 of %s fit in an option, and 81 do not',
  character => {
    expect(option(` ${character.repeat(80)}\n`)).toEqual({
      value: character.repeat(80).normalize('NFC'),
      problem: null,
    });
    expect(option(character.repeat(81)).problem).toBe('Option A can be at most 80 characters.');
  },
);

test.each(['', '   ', '\u200b\u200d', '\u3164', '\u2800\u00a0', '\u202e', '\ufe0f\r\n'])('%j is empty', typed => {
  expect(option(typed).problem).toBe("Option A can't be empty.");
});

test.each(['a\0b', 'a\ud83d', '\udc00b'])('%j is refused with its cause', typed => {
  expect(option(typed).problem).toContain('broken character');
});

test('one character under endless accents is too long', () => {
  expect(option(`a${'\u0301'.repeat(5000)}`).problem).toContain('at most 80');
});

test.each([
  ['\ufeffTea\r\n', 'Tea'],
  ['\u00a0Green\r\n\ttea\u200b', 'Green tea'],
  ['safe\u202egnp.exe', 'safegnp.exe'],
  ['\u001b[31mred', '[31mred'],
  ['می\u200cخواهم', 'می\u200cخواهم'],
])('%j is stored as %j', (typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});

test('text that the app has cleaned is left alone by the server', () => {
  const awkward = fc.constantFrom(...' \n\t\u0085\u200b\u200d\u202e\u2066\u0301\u001b\ufeff\u2000ae👍');
  fc.assert(
    fc.property(fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })) }), typed => {
      const clean = cleanText(typed);
      expect(cleanText(clean)).toBe(clean);
      expect(clean).not.toMatch(/[\p{Cc}\u202a-\u202e\u2066-\u2069]|^\s|\s$/u);
    }),
    { seed: 18, numRuns: 2000 },
  );
});

test.each([' @Sam_1 ', 'SAM_1', '＠ｓａｍ＿１', '\u200bsam_1\n'])('the handle %j means sam_1', typed => {
  expect(checkHandle(typed)).toEqual({ value: 'sam_1', problem: null });
});

test.each([
  ['ab', '3 to 20'],
  ['a'.repeat(21), '3 to 20'],
  ['sam 1', 'only a–z'],
  ['sâm', 'only a–z'],
])('the handle %j is refused', (typed, cause) => {
  expect(checkHandle(typed).problem).toContain(cause);
});
