import type { AppConfig } from '../../../../domain/wire/service';

export type AppleSignInResult =
  | {
      kind: 'signedIn';
      identityToken: string;
      authorizationCode: string | null;
      /** Apple gives the name only the first time. */
      name: string | null;
    }
  | { kind: 'cancelled' }
  | { kind: 'failed' };

export interface AppleSignIn {
  /** Call when the button appears: a browser blocks Apple's window if its script arrives long after the tap. */
  prepare(): void;
  /** Takes the raw nonce. The token's claim holds its SHA-256 on every platform. */
  signIn(nonce: string, apple: AppConfig['apple']): Promise<AppleSignInResult>;
}
