import { createAsyncStorage } from '@react-native-async-storage/async-storage';

type InstallFlag = 'hasSignedIn' | 'hasAskedForPushes';

const storage = createAsyncStorage('install');

/** Facts about this installation. They outlive a sign-out and end with an uninstall. */
export const installFlags = {
  has: async (flag: InstallFlag): Promise<boolean> => (await storage.getItem(flag)) !== null,
  set: (flag: InstallFlag): Promise<void> => storage.setItem(flag, 'true'),
};
