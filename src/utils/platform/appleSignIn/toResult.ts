import type { AppleSignInResult } from './types';

type Maybe = string | null | undefined;

export function toResult(identityToken: Maybe, code: Maybe, nameParts: Maybe[]): AppleSignInResult {
  if (!identityToken) return { kind: 'failed' };
  const name = nameParts.filter(Boolean).join(' ');
  return { kind: 'signedIn', identityToken, authorizationCode: code || null, name: name || null };
}
