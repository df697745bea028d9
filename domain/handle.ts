import { readLink } from './links';
import { cleanText, type Checked } from './text';

export const HANDLE_MIN = 3;
export const HANDLE_MAX = 20;
export const HANDLE_CHARACTERS = /^[a-z0-9_]+$/;

/** " @Sam_1 " means sam_1. NFKC folds the full-width letters that East Asian keyboards type. */
export function cleanHandle(typed: string): string {
  return cleanText(typed).normalize('NFKC').replace(/^@/, '').toLowerCase();
}

export function checkHandle(typed: string): Checked {
  const value = cleanHandle(typed);
  if (value.length < HANDLE_MIN || value.length > HANDLE_MAX) {
    return { value, problem: `Your handle needs ${HANDLE_MIN} to ${HANDLE_MAX} characters.` };
  }
  return { value, problem: HANDLE_CHARACTERS.test(value) ? null : 'Your handle can use only a–z, 0–9 and _.' };
}

/** A link is often pasted with the sentence that it was shared in, or typed without its scheme. */
function handleInLink(typed: string): string | undefined {
  const address = typed.split(/\s+/).find(word => word.includes('/')) ?? '';
  const link = readLink(address.replace(/^.*?(?=https?:|quickpoll:)|^[^/]+/i, ''));
  if (link?.kind === 'poll') return link.from;
  return link?.kind === 'invite' ? link.handle : undefined;
}

/**
 * What a search may mean: the handle in a pasted invite link, or the words typed, so that "sam lee" looks for
 * samlee and sam_lee. It is empty when no handle could start that way.
 */
export function handlesMeant(typed: string): string[] {
  const words = cleanHandle(handleInLink(typed) ?? typed)
    .trim()
    .split(/\s+/);
  const handles = new Set([words.join(''), words.join('_')]);
  return [...handles].filter(handle => HANDLE_CHARACTERS.test(handle) && handle.length <= HANDLE_MAX);
}
