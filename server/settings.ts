import type { Mode } from './db/stamp';
import type { AppleIdSettings } from './services/appleId/appleId';
import type { AppStoreSettings } from './services/appStore/appStore';
import type { BugsnagSettings } from './services/bugsnag/bugsnag';
import type { FcmSettings } from './services/fcm/fcm';
import type { PlaySettings } from './services/play/play';

/** All that differs between two servers. Production reads it from the environment; local mode makes it up. */
export interface Settings {
  mode: Mode;
  secret: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  photoDir: string;
  webDir: string;
  trustedProxies: string[];
  operator: { name: string; email: string };
  /** SHA-256 fingerprints of the Android signing certificates, for app links. */
  androidFingerprints: string[];
  appleId: AppleIdSettings;
  appStore: AppStoreSettings;
  play: PlaySettings;
  fcm: FcmSettings;
  bugsnag: BugsnagSettings | null;
}
