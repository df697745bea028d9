const MAX_MESSAGE_LENGTH = 300;

/** Whoever holds an invitation's token can use it. In a browser, a stack frame can name the page's own address. */
const INVITATION_TOKEN = /(\b(?:i|invitations)\/)[\w-]{8,}/gi;

/** Engines and libraries put the data that they choked on in quotes, URLs or long tokens. A quoted identifier stays. */
const PRIVATE_PARTS: [RegExp, string][] = [
  [/["“].*/s, '"…"'],
  [/(^|\W)'(?![\w$.]{1,40}'(?!\w)).*/s, "$1'…'"],
  [/\b[a-z]+:\/\/\S+|\bdata:\S+/gi, '[url]'],
  [INVITATION_TOKEN, '$1[token]'],
  [/\S+@\S+/g, '[email]'],
  [/Bearer \S+|(?=[\w.-]*\d)[\w.-]{20,}|[\w-]{40,}|[a-f]{32}/g, '[token]'],
];

/** A copy with the name, the stack and a cleaned message. Causes and other fields can hold anything, so they are left out. */
export function scrub(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A value of type ${typeof thrown} was thrown.`);
  const firstPart = thrown.message.slice(0, 10 * MAX_MESSAGE_LENGTH);
  const message = PRIVATE_PARTS.reduce((text, [part, mask]) => text.replace(part, mask), firstPart);
  const copy = new Error(message.slice(0, MAX_MESSAGE_LENGTH));
  copy.name = thrown.name;
  copy.stack = thrown.stack?.replace(thrown.message, () => copy.message).replace(INVITATION_TOKEN, '$1[token]');
  return copy;
}
