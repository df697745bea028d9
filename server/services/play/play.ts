import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import { createGoogleTokens, type ServiceAccount } from '../google/google';
import { createTokenVerifier } from '../signedToken';
import { callService, statedReason, type ServiceAnswer } from '../trouble';
import {
  playSubscription,
  PURCHASE_TOKEN,
  readNotification,
  type PlayNotification,
  type PlaySubscription,
} from './wire';

export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
export const GOOGLE_ISSUER = 'https://accounts.google.com';

export interface PlaySettings {
  baseUrl: string;
  packageName: string;
  account: ServiceAccount;
  /** Google's keys for the tokens that come with a Pub/Sub push. */
  pushKeysUrl: string;
  /** The audience and the service account that the push subscription is set to authenticate with. */
  pushAudience: string;
  pushEmail: string;
}

/** The two API calls throw when Google is down, slow or rejects our account. */
export interface Play {
  /** Null when Google Play knows no such purchase of this app. */
  readSubscription(purchaseToken: string): Promise<PlaySubscription | null>;
  acknowledge(purchaseToken: string, productId: string): Promise<void>;
  /** Null for a genuine notification that concerns no subscription, such as a test. */
  verifyNotification(authorization: string | undefined, data: string): Promise<PlayNotification | null>;
}

const TIMEOUT = 8 * SECOND;
const UNKNOWN_PURCHASE = [400, 404, 410];

export function createPlay(settings: PlaySettings): Play {
  const purchases = `${settings.baseUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  const accessTokens = createGoogleTokens(settings.account, PLAY_SCOPE);
  const verifyBearer = createTokenVerifier(
    { name: 'Google', keysUrl: settings.pushKeysUrl, audienceSettings: 'PLAY_PUSH_AUDIENCE' },
    { issuer: [GOOGLE_ISSUER, 'accounts.google.com'], audience: settings.pushAudience, requiredClaims: ['exp'] },
  );

  async function call(path: string, body?: object): Promise<ServiceAnswer> {
    const accessToken = await accessTokens.get();
    const answer = await callService('Google Play', purchases + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${accessToken}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      timeoutMs: TIMEOUT,
    });
    if (answer.status === 401) accessTokens.forget(accessToken);
    return answer;
  }

  return {
    async readSubscription(purchaseToken) {
      if (!PURCHASE_TOKEN.test(purchaseToken)) return null;
      const answer = await call(`/subscriptionsv2/tokens/${purchaseToken}`);
      if (answer.ok) return playSubscription.parse(JSON.parse(answer.text));
      // A wrong package name is a 404 too, and must not make a paid purchase look forged.
      if (UNKNOWN_PURCHASE.includes(answer.status) && !answer.text.includes('applicationNotFound')) return null;
      throw new Error(`Google Play answered a subscription look-up with ${statedReason(answer)}.`);
    },
    async acknowledge(purchaseToken, productId) {
      const answer = await call(`/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`, {});
      if (!answer.ok) throw new Error(`Google Play answered an acknowledgement with ${statedReason(answer)}.`);
    },
    async verifyNotification(authorization, data) {
      const bearer = authorization?.match(/^Bearer (.+)$/i)?.[1];
      if (!bearer) throw new Refusal('unauthorized', "The notification lacks Pub/Sub's bearer token.");
      const claims = await verifyBearer(bearer, 'bearer token');
      // Anyone with a Google account can get a token for our audience, so the address is what proves the sender.
      if (claims.email !== settings.pushEmail || claims.email_verified !== true) {
        throw new Refusal(
          'unauthorized',
          'The bearer token belongs to another service account: check PLAY_PUSH_EMAIL.',
        );
      }
      return readNotification(data, settings.packageName);
    },
  };
}
