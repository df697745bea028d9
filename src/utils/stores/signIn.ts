import { makeAutoObservable, runInAction } from 'mobx';
import { api } from '../api/client';
import { ApiError, messageOf } from '../api/errors';
import { readProfile } from '../api/readProfile';
import { loadStandIns } from '../api/standIns';
import { appleSignIn } from '../platform/appleSignIn';
import type { AppleSignInResult } from '../platform/appleSignIn/types';
import { reportError } from '../platform/errorReports';
import { sessionVault } from '../platform/sessionVault';
import { appConfig } from './appConfig';
import { session } from './session';

const APPLE_SAID = {
  cancelled: 'Sign-in was cancelled. Try again when you are ready.',
  failed: "Apple couldn't sign you in. Try again.",
};

async function signInWith(askApple: (nonce: string) => Promise<AppleSignInResult>): Promise<void> {
  const { nonce } = await api('POST /auth/nonce');
  const apple = await askApple(nonce);
  if (apple.kind !== 'signedIn') throw new ApiError({ error: 'unauthorized', message: APPLE_SAID[apple.kind] });
  const { identityToken, authorizationCode } = apple;
  const { userId, sessionToken } = await api('POST /auth/apple', { body: { identityToken, nonce, authorizationCode } });
  const me = await readProfile(sessionToken);
  // Without the keychain, the sign-in still lasts until the app closes.
  await sessionVault.save({ userId, sessionToken }).catch(reportError);
  session.begin(sessionToken, me, apple.name ?? '');
}

class SignIn {
  busy = false;
  error: string | null = null;
  /** A local-mode server has no Apple: the user names a test account. */
  choosingAccount = false;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  start(): Promise<void> {
    return this.run(async () => {
      const { mode, apple } = await appConfig.require();
      if (mode === 'local' && (await loadStandIns())) runInAction(() => (this.choosingAccount = true));
      else await signInWith(nonce => appleSignIn.signIn(nonce, apple));
    });
  }

  asTestAccount(name: string): Promise<void> {
    this.choosingAccount = false;
    return this.run(async () => {
      const standIns = await loadStandIns();
      if (standIns) await signInWith(nonce => standIns.signInAsTestAccount(name, nonce));
    });
  }

  cancelChoice(): void {
    this.choosingAccount = false;
  }

  private async run(step: () => Promise<void>): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    this.error = null;
    const error = await step().then(() => null, messageOf);
    runInAction(() => {
      this.busy = false;
      this.error = error;
    });
  }
}

export const signIn = new SignIn();
