import { importPKCS8, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { callService, statedReason } from '../trouble';

/** `client_email`, `private_key` and `token_uri` of a Google service account's key file. */
export interface ServiceAccount {
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

export interface GoogleTokens {
  /** An access token with at least a minute to live. Rejects when Google gives none. */
  get(): Promise<string>;
  /** Drops a token that an API refused, so that the next `get` fetches another. */
  forget(token: string): void;
}

export const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

const TIMEOUT_MS = 10_000;
const RENEW_EARLY_SECONDS = 60;

const grant = z.object({ access_token: z.string(), expires_in: z.number().gt(RENEW_EARLY_SECONDS) });

// Google's own auth library is avoided because it probes a metadata address for credentials.
async function requestGrant(account: ServiceAccount, scope: string): Promise<z.output<typeof grant>> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(await importPKCS8(account.privateKey, 'RS256'));
  const answer = await callService("Google's token service", account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
    timeoutMs: TIMEOUT_MS,
  });
  if (!answer.ok) throw new Error(`Google gave ${account.clientEmail} no access token: ${statedReason(answer)}.`);
  return grant.parse(JSON.parse(answer.text));
}

export function createGoogleTokens(account: ServiceAccount, scope: string): GoogleTokens {
  // The cache also makes simultaneous callers share one request.
  const cache = new LRUCache<string, string>({
    max: 1,
    async fetchMethod(_scope, _expired, { options }) {
      const granted = await requestGrant(account, scope);
      options.ttl = (granted.expires_in - RENEW_EARLY_SECONDS) * 1000;
      return granted.access_token;
    },
  });
  return {
    get: () => cache.forceFetch(scope),
    forget(token) {
      if (cache.peek(scope) === token) cache.delete(scope);
    },
  };
}
