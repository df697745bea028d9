import type { AppConfig } from '../../../../domain/wire/service';

export type AppleSignInResult =
  | {
      kind: 'signedIn';
      identityToken: string;
      authorizationCode: string | null;
      /** Apple gives the name only the first time. */
      name: string | null;
    }
  /** `blocked` is a browser that would not open Apple's window. */
  | { kind: 'cancelled' | 'blocked' | 'failed' };

/**
 * Does all that takes time, and gives the function that shows Apple's sheet or window. Call that inside the tap, with
 * nothing awaited first, or Safari blocks the window. The token's claim holds the nonce's SHA-256 on every platform.
 */
export type PrepareSignIn = (nonce: string, apple: AppConfig['apple']) => Promise<() => Promise<AppleSignInResult>>;

type Maybe = string | null | undefined;

export function toResult(identityToken: Maybe, code: Maybe, nameParts: Maybe[]): AppleSignInResult {
  if (!identityToken) return { kind: 'failed' };
  const name = nameParts.filter(Boolean).join(' ');
  return { kind: 'signedIn', identityToken, authorizationCode: code || null, name: name || null };
}
