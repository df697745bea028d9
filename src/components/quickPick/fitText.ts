const SMALLEST = 15;
const LARGEST = 38;
/** A wide letter of the display face, and a line of it, as shares of its size. */
const LETTER = 0.62;
export const LINE = 1.22;

/** The largest font size at which every text fits a box with its words whole. */
export function fitText(texts: string[], width: number, height: number): number {
  const longestWord = Math.max(1, ...texts.flatMap(text => text.split(' ').map(word => word.length)));
  const longestText = Math.max(1, ...texts.map(text => text.length));
  const byWidth = width / (longestWord * LETTER);
  const byArea = Math.sqrt((width * Math.max(0, height)) / (longestText * LETTER * LINE * 1.2));
  return Math.floor(Math.max(SMALLEST, Math.min(LARGEST, byWidth, byArea)));
}
