import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { SECOND } from '../../core/clock';
import { callService, statedReason } from '../trouble';
import { APPLE_ISSUER, type AppleIdSettings } from './settings';

/** Both calls throw when Apple is down, slow or rejects our key, and are then worth another try. */
export interface Grants {
  /** Null when Apple rejects the code for good: it is used, expired or unknown. */
  exchangeCode(code: string, clientId: string): Promise<{ sub: string; refreshToken: string } | null>;
  revoke(refreshToken: string, clientId: string): Promise<void>;
}

const TIMEOUT = 10 * SECOND;
const tokens = z.object({ refresh_token: z.string(), id_token: z.string() });
const failure = z.object({ error: z.string() });

export function createGrants(settings: AppleIdSettings): Grants {
  const key = createPrivateKey(settings.privateKey);

  function clientSecret(clientId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuer(settings.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
  }

  /** The answer's text, or null for a code or token that is no longer good. */
  async function post(path: string, clientId: string, fields: Record<string, string>): Promise<string | null> {
    const answer = await callService(`Apple's ${path}`, settings.baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: await clientSecret(clientId), ...fields }),
      timeoutMs: TIMEOUT,
    });
    if (answer.ok) return answer.text;
    if (answer.status === 400 && failure.parse(JSON.parse(answer.text)).error === 'invalid_grant') return null;
    throw new Error(
      `Apple's ${path} answered ${statedReason(answer)} for ${clientId}. Check APPLE_TEAM_ID, APPLE_KEY_ID and the key.`,
    );
  }

  return {
    async exchangeCode(code, clientId) {
      const answer = await post('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(clientId === settings.servicesId && { redirect_uri: settings.redirectUri }),
      });
      if (answer === null) return null;
      const { refresh_token, id_token } = tokens.parse(JSON.parse(answer));
      return { sub: String(decodeJwt(id_token).sub), refreshToken: refresh_token };
    },
    async revoke(token, clientId) {
      await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
