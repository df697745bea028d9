import { createGoogleTokens, type ServiceAccount } from '../google/google';
import { fcmMessage, type Push } from './message';
import { outcomeOfFailure, outcomeOfResponse, type SendOutcome } from './outcome';

export const FCM_URL = 'https://fcm.googleapis.com';
export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

// Longer than fetch's 10 s to connect, so that a failure to connect is told apart from a missing answer.
const TIMEOUT_MS = 15_000;

export interface FcmSettings {
  /** `FCM_URL` in production. */
  url: string;
  projectId: string;
  account: ServiceAccount;
  timeoutMs?: number;
}

export interface Fcm {
  /** Makes one attempt, and never rejects. */
  send(push: Push): Promise<SendOutcome>;
}

// firebase-admin is avoided because it retries after a time-out, which can deliver a push twice.
export function createFcm({ url, projectId, account, timeoutMs = TIMEOUT_MS }: FcmSettings): Fcm {
  const tokens = createGoogleTokens(account, FCM_SCOPE);
  const endpoint = `${url}/v1/projects/${projectId}/messages:send`;

  async function post(push: Push, accessToken: string): Promise<SendOutcome> {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: fcmMessage(push) }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 401) tokens.forget(accessToken);
    return outcomeOfResponse(response);
  }

  return {
    send: push =>
      tokens.get().then(
        accessToken => post(push, accessToken).catch(outcomeOfFailure),
        (error: Error) => ({ fate: 'notAccepted', reason: `No access token for FCM: ${error.message}` }),
      ),
  };
}
