import type { TextStyle } from 'react-native';

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const FROM_THE_RIGHT: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

/** A phone aligns text by the app's language, so text that starts in a right-to-left script has to say so. */
export function directionStyle(text: unknown): TextStyle | null {
  return typeof text === 'string' && RIGHT_TO_LEFT.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? FROM_THE_RIGHT : null;
}
