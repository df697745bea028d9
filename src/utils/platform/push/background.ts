import notifee from '@notifee/react-native';
import { getMessaging, setBackgroundMessageHandler } from '@react-native-firebase/messaging';
import { isFirebaseConfigured } from '../isFirebaseConfigured';
import { deliverNotifeeTap } from './taps';

/** Must run as the bundle loads: Android starts it for these events without mounting the app. */
export function handleBackgroundPushes(): void {
  if (!isFirebaseConfigured()) return;
  // The system has already shown the push, and showing it here would show it twice.
  setBackgroundMessageHandler(getMessaging(), async () => {});
  notifee.onBackgroundEvent(deliverNotifeeTap);
}
