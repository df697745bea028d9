import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { reportError } from '../errorReports';
import { installFlags } from '../storage/installFlags';
import type { SessionVault } from './types';

const service = 'app.quickpoll.session';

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
    // A push can start the app while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(userId, sessionToken, { service, accessible });
    await installFlags.set('hasSignedIn');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
