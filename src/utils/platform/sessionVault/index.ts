import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { reportError } from '../errorReports';
import { installFlags } from '../storage/installFlags';
import type { SessionVault } from './types';

const service = 'app.quickpoll.session';
const SIGN_OUTS = { service: 'app.quickpoll.signOuts' };
// A push can start the app while the phone is locked.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const sessionVault: SessionVault = {
  async read() {
    try {
      // The iOS keychain survives an uninstall, and a new install must start signed out.
      if (!(await installFlags.has('hasSignedIn'))) {
        await resetGenericPassword({ service });
        return null;
      }
      const stored = await getGenericPassword({ service });
      return stored ? { userId: stored.username, sessionToken: stored.password } : null;
    } catch (error) {
      // Android can lose the key that decrypts the entry. Signing in again replaces it.
      reportError(error);
      return null;
    }
  },

  async save({ userId, sessionToken }) {
    await setGenericPassword(userId, sessionToken, { service, accessible });
    await installFlags.set('hasSignedIn');
  },

  async clear() {
    await resetGenericPassword({ service });
  },

  async readSignOuts() {
    const stored = await getGenericPassword(SIGN_OUTS);
    return stored ? stored.password.split(' ') : [];
  },

  async saveSignOuts(tokens) {
    if (tokens.length === 0) await resetGenericPassword(SIGN_OUTS);
    else await setGenericPassword('tokens', tokens.join(' '), { ...SIGN_OUTS, accessible });
  },
};
