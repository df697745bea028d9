import {
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { GIVEN_NAMES, INNOCENT_TERMS, OFFENSIVE_PATTERNS, SURNAMES } from './offensiveTerms';

const matcher = new RegExpMatcher({
  blacklistedTerms: OFFENSIVE_PATTERNS.map((source, id) => ({ id, pattern: parseRawPattern(source) })),
  whitelistedTerms: [...INNOCENT_TERMS, ...GIVEN_NAMES, ...SURNAMES],
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    // Doubled consonants stay, or "rapped" and "Niger" would read as something else.
    collapseDuplicatesTransformer({
      defaultThreshold: 2,
      customThresholds: new Map([...'aeiu'].map(vowel => [vowel, 1])),
    }),
  ],
});

const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{Mark}]/gu;
const WORD_WITH_DISGUISES = /[\p{L}\d@$]+(?:![\p{L}\d@$]+)*/gu;
const WORD_BY_CASE = /\p{Lu}+(?!\p{Ll})|\p{Lu}?\p{Ll}+/gu;
const SPELLED_OUT = /(?<=(?:^| )\S) (?=\S(?: |$))/gu;

/** Words with no Latin letter are dropped: read as look-alikes, Russian or Arabic would spell slurs by chance. */
function wordsOf(text: string, word: RegExp, names: string[]): string {
  return (text.match(word) ?? [])
    .filter(found => /\p{Script=Latin}/u.test(found))
    .map(found => (names.includes(found) ? found : found.toLowerCase()))
    .join(' ');
}

/** A digit may stand for a letter or part two words, and a word may be s.p.e.l.l.e.d out, so each way is read. */
function readingsOf(text: string, names: string[]): string[] {
  const seen = text.normalize('NFKC').replace(UNSEEN, '');
  const disguised = wordsOf(seen, WORD_WITH_DISGUISES, names);
  return [...new Set([disguised, disguised.replace(SPELLED_OUT, ''), wordsOf(seen, WORD_BY_CASE, names)])];
}

export function isOffensive(text: string): boolean {
  return readingsOf(text, []).some(reading => matcher.hasMatch(reading));
}

export function isOffensiveName(name: string): boolean {
  const surname = SURNAMES.filter(one => name.endsWith(` ${one}`));
  return readingsOf(name, [...GIVEN_NAMES, ...surname]).some(reading => matcher.hasMatch(reading));
}
