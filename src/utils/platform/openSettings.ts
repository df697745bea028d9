import { Linking } from 'react-native';

/** Opens this app's page in the system's settings. When it answers false, tell the user where to look. */
export function openSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
