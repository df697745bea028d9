import { X509Certificate } from 'node:crypto';
import { SECOND } from '../core/clock';
import { createGrants } from './appleId/grants';
import type { AppleIdSettings } from './appleId/settings';
import type { AppStoreSettings } from './appStore/appStore';
import { FCM_SCOPE, type FcmSettings } from './fcm/fcm';
import { createGoogleTokens } from './google/google';
import { createPlay, type PlaySettings } from './play/play';
import { callService, statedReason } from './trouble';

// Each probe changes nothing at its service, and rejects with a sentence for the operator.

const timeoutMs = 10 * SECOND;
const MADE_UP = 'quick-poll-check';

async function probeKeys(signer: string, url: string): Promise<void> {
  const answer = await callService(`${signer}'s key service`, url, { timeoutMs });
  if (!answer.ok || !answer.text.includes('"keys"')) {
    throw new Error(`${url} answered ${statedReason(answer)}, and not with ${signer}'s signing keys.`);
  }
}

/** Offers a made-up code under each client id. Apple then blames the code if it accepts our key, and else the key. */
export async function probeAppleId(settings: AppleIdSettings): Promise<void> {
  await probeKeys('Apple', `${settings.baseUrl}/auth/keys`);
  const grants = createGrants(settings);
  for (const clientId of [settings.bundleId, settings.servicesId]) await grants.exchangeCode(MADE_UP, clientId);
}

/** The server never calls the App Store, so its root certificate is all that can be tried. */
export async function probeAppStore({ rootCertificates }: AppStoreSettings): Promise<void> {
  for (const bytes of rootCertificates) {
    const root = new X509Certificate(bytes);
    if (!root.ca || !root.verify(root.publicKey)) {
      throw new Error("The App Store's certificate is not a root certificate. Use Apple Root CA - G3.");
    }
    if (Date.parse(root.validTo) < Date.now()) throw new Error("The App Store's root certificate has expired.");
  }
}

/** Asks about a made-up purchase. Google says that it knows none only to an account that may see this app's. */
export async function probePlay(settings: PlaySettings): Promise<void> {
  await createPlay(settings).readSubscription(MADE_UP);
  await probeKeys('Google', settings.pushKeysUrl);
}

/** With `validate_only`, FCM checks the account and the message, and delivers nothing. */
export async function probeFcm({ url, projectId, account }: FcmSettings): Promise<void> {
  const accessToken = await createGoogleTokens(account, FCM_SCOPE).get();
  const answer = await callService('FCM', `${url}/v1/projects/${projectId}/messages:send`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ validate_only: true, message: { topic: MADE_UP } }),
    timeoutMs,
  });
  if (!answer.ok)
    throw new Error(`FCM answered a trial message for the project ${projectId} with ${statedReason(answer)}.`);
}
