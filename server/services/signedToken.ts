import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTClaimVerificationOptions,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { HOUR } from '../core/clock';
import { Refusal } from '../core/refusal';
import { causeOf, Outage } from './trouble';

interface Signer {
  /** As callers should read it: "Apple". */
  name: string;
  keysUrl: string;
  /** The settings that the token's audience is compared with. */
  audienceSettings: string;
}

/** Gives a token's claims, or refuses it. `noun` names the token in the refusal. */
export type TokenVerifier = (token: string, noun: string) => Promise<JWTPayload>;

/** Verifies RS256 tokens against the key set that their signer publishes. */
export function createTokenVerifier(signer: Signer, expected: JWTClaimVerificationOptions): TokenVerifier {
  const keys = createRemoteJWKSet(new URL(signer.keysUrl), { cacheMaxAge: HOUR });

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new Outage(`${signer.name}'s signing keys can't be fetched: ${causeOf(error)}.`);
    });

  function faultOf(error: unknown): string {
    if (error instanceof errors.JWTExpired) return 'has expired';
    if (!(error instanceof errors.JWTClaimValidationFailed)) return `is not signed by ${signer.name}`;
    if (error.claim === 'aud') return `was issued for another app: check ${signer.audienceSettings}`;
    return `has a wrong "${error.claim}" claim`;
  }

  return async (token, noun) => {
    try {
      return (await jwtVerify(token, keyFor, { algorithms: ['RS256'], clockTolerance: 30, ...expected })).payload;
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('unauthorized', `The ${noun} ${faultOf(error)}.`);
    }
  };
}
