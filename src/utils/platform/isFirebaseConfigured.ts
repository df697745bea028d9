import { getApps } from '@react-native-firebase/app';

/** The native side makes the default app only when the build holds Firebase's settings file. */
export function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}
