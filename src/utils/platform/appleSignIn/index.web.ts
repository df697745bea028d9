import { toResult, type PrepareSignIn } from './result';

interface AppleScript {
  auth: {
    init(config: { clientId: string; redirectURI: string; scope: string; nonce: string; usePopup: true }): void;
    signIn(): Promise<{
      authorization: { id_token: string; code: string };
      user?: { name?: { firstName?: string; lastName?: string } };
    }>;
  };
}

declare const AppleID: AppleScript;

const SCRIPT_URL = 'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELS = ['popup_closed_by_user', 'user_cancelled_authorize', 'user_trigger_new_signin_flow'];

let loading: Promise<AppleScript> | undefined;

function loadScript(): Promise<AppleScript> {
  return (loading ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => resolve(AppleID);
    script.onerror = () => {
      loading = undefined;
      script.remove();
      reject(new Error("Apple's sign-in script did not load."));
    };
    document.head.append(script);
  }));
}

async function sha256Hex(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Chat and social apps name themselves in their built-in browsers, and Android marks any web view with "wv". */
const BUILT_IN_BROWSERS = /FBAN|FBAV|FB_IAB|Instagram|Snapchat|MicroMessenger|\bLine\/|musical_ly|LinkedInApp|; wv\)/;

/** Such a browser blocks Apple's window, or opens it with no way to answer the page. */
export const isBuiltInBrowser = BUILT_IN_BROWSERS.test(navigator.userAgent);

export const prepareSignIn: PrepareSignIn = async (nonce, { servicesId, redirectUri }) => {
  // The phone library hashes the nonce; Apple's script passes it on as given.
  const [{ auth }, hashed] = await Promise.all([loadScript(), sha256Hex(nonce)]);
  return async () => {
    try {
      auth.init({ clientId: servicesId, redirectURI: redirectUri, scope: 'name email', nonce: hashed, usePopup: true });
      const { authorization, user } = await auth.signIn();
      return toResult(authorization.id_token, authorization.code, [user?.name?.firstName, user?.name?.lastName]);
    } catch (refusal) {
      const { error = '' } = refusal as { error?: string };
      if (error === 'popup_blocked_by_browser') return { kind: 'blocked' };
      return { kind: CANCELS.includes(error) ? 'cancelled' : 'failed' };
    }
  };
};
