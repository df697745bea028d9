import { randomBytes, timingSafeEqual } from 'node:crypto';
import { keyedHash, plainHash } from '../core/secrets';

/** A token that this server issued. Only the database knows whether its sign-in still lasts. */
export interface Bearer {
  userId: string;
  tokenHash: string;
}

const TOKEN = /^(([0-9a-f-]{36})\.[\w-]{32})\.([\w-]{43})$/;

/** A token carries its user's id under a signature, so limits and vote groups know the user without a query. */
export function issueToken(key: Buffer, userId: string): Bearer & { token: string } {
  const claim = `${userId}.${randomBytes(24).toString('base64url')}`;
  const token = `${claim}.${keyedHash(key, claim)}`;
  return { token, userId, tokenHash: plainHash(token) };
}

export function readToken(key: Buffer, token: string): Bearer | null {
  const [, claim, userId, signature] = TOKEN.exec(token) ?? [];
  if (!claim || !userId || !signature) return null;
  const genuine = timingSafeEqual(Buffer.from(signature), Buffer.from(keyedHash(key, claim)));
  return genuine ? { userId, tokenHash: plainHash(token) } : null;
}
