import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLink } from './links';

const ID = '65217d92-6050-4e92-958c-9e2b77e7729b';
const TOKEN = '0123456789abcdef0123456789abcdef';

const LINKS = [
  [`p/${ID}`, { kind: 'poll', pollId: ID }],
  [`p/${ID}?from=sam_`, { kind: 'poll', pollId: ID, from: 'sam_' }],
  ['u/sam_', { kind: 'invite', handle: 'sam_' }],
  [`i/${TOKEN}`, { kind: 'invitation', token: TOKEN }],
  ['delete-account', { kind: 'deleteAccount' }],
] as const;

test("a link is read the same with a slash or a sentence's punctuation stuck to it, encoded or not", () => {
  const start = fc.constantFrom('https://quickpoll.example/', 'http://127.0.0.1:3000/app/', 'quickpoll://', '/');
  const stuck = fc.string({ unit: fc.constantFrom(...'/.,;:!?)]>"\'*~-…”»。！）🥒'), maxLength: 4 });
  fc.assert(
    fc.property(start, fc.constantFrom(...LINKS), stuck, fc.boolean(), (origin, [path, link], end, encoded) => {
      expect(readLink(origin + path + (encoded ? encodeURI(end) : end))).toEqual(link);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  [`/p/${ID.toUpperCase()}.Thanks`, { kind: 'poll', pollId: ID }],
  [`/p/${ID}%`, { kind: 'poll', pollId: ID }],
  [`/p/${ID}/?utm=x&from=Sam_1#top`, { kind: 'poll', pollId: ID, from: 'sam_1' }],
  [`/p/${ID}?from=%3Cb%3E`, { kind: 'poll', pollId: ID }],
  [`/i/${TOKEN},see`, { kind: 'invitation', token: TOKEN }],
  [' https://quickpoll.example/u/@Sam_1 ', { kind: 'invite', handle: 'sam_1' }],
  ['/u/sam.lee', null],
  ['/u/samé', null],
  ['/p/../me', null],
  ['/app/', null],
  ['not a link', null],
])('%s is read as %j', (address, link) => {
  expect(readLink(address)).toEqual(link);
});
