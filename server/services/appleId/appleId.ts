import { createTokenVerifier } from '../signedToken';
import { readAccountEvent, readIdentity, type AppleAccountEvent, type AppleIdentity } from './claims';
import { createGrants, type Grants } from './grants';
import { APPLE_ISSUER, type AppleIdSettings } from './settings';

export type { AppleAccountEvent, AppleIdentity, AppleIdSettings };

export interface AppleId extends Grants {
  /** Refuses a bad token as `unauthorized`, and as `unavailable` while Apple's keys are out of reach. */
  verifyIdentity(identityToken: string, rawNonce: string): Promise<AppleIdentity>;
  verifyNotification(payload: string): Promise<AppleAccountEvent>;
}

export function createAppleId(settings: AppleIdSettings): AppleId {
  const verify = createTokenVerifier(
    {
      name: 'Apple',
      keysUrl: `${settings.baseUrl}/auth/keys`,
      audienceSettings: 'APPLE_BUNDLE_ID and APPLE_SERVICES_ID',
    },
    { issuer: APPLE_ISSUER, audience: [settings.bundleId, settings.servicesId] },
  );
  return {
    ...createGrants(settings),
    verifyIdentity: async (token, rawNonce) => readIdentity(await verify(token, 'identity token'), rawNonce),
    verifyNotification: async payload => readAccountEvent(await verify(payload, 'notification')),
  };
}
