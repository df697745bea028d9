import { EncryptJWT, jwtDecrypt } from 'jose';

export interface Secret {
  /** An authorization code or a refresh token. */
  value: string;
  /** Whom a code must turn out to belong to. */
  sub?: string;
}

export function seal(key: Buffer, secret: Secret): Promise<string> {
  return new EncryptJWT({ ...secret }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);
}

export async function unseal(key: Buffer, sealed: string): Promise<Secret> {
  return (await jwtDecrypt<Secret>(sealed, key)).payload;
}
