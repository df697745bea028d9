import { createHmac, hash, hkdfSync } from 'node:crypto';

/** The keys derived from the server's one secret, a separate one for each purpose. */
export interface Keys {
  sessions: Buffer;
  contacts: Buffer;
  bans: Buffer;
  appleTokens: Buffer;
}

export function deriveKeys(secret: string): Keys {
  const derive = (purpose: keyof Keys): Buffer => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    sessions: derive('sessions'),
    contacts: derive('contacts'),
    bans: derive('bans'),
    appleTokens: derive('appleTokens'),
  };
}

export function keyedHash(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Enough for a random value, which cannot be guessed from its hash. */
export function plainHash(text: string): string {
  return hash('sha256', text, 'base64url');
}
