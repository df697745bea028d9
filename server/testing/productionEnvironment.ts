import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StandIns } from '../local/startStandIns';

/** Writes the key files into `folder`, and points every outside address at a stand-in. */
export function standInEnvironment(folder: string, standIns: StandIns) {
  const apple = standIns.appleId.settings;
  const store = standIns.appStore.settings;
  const play = standIns.play.settings;
  const fcm = standIns.fcm.settings;

  function file(name: string, content: string | Buffer) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }
  const account = file(
    'google.json',
    JSON.stringify({
      project_id: fcm.projectId,
      client_email: fcm.account.clientEmail,
      private_key: fcm.account.privateKey,
      token_uri: fcm.account.tokenUrl,
    }),
  );

  return {
    PUBLIC_URL: new URL(apple.redirectUri).origin,
    OPERATOR_NAME: 'Test Operator',
    OPERATOR_EMAIL: 'support@quickpoll.example',
    APPLE_BUNDLE_ID: apple.bundleId,
    APPLE_SERVICES_ID: apple.servicesId,
    APPLE_TEAM_ID: apple.teamId,
    APPLE_KEY_ID: apple.keyId,
    APPLE_KEY_FILE: file('apple.p8', apple.privateKey),
    APPLE_ID_URL: apple.baseUrl,
    APP_STORE_APP_ID: String(store.appAppleId),
    APP_STORE_ROOT_FILE: file('root.cer', store.rootCertificates[0]!),
    APP_STORE_ONLINE_CHECKS: 'false',
    ANDROID_PACKAGE: play.packageName,
    ANDROID_FINGERPRINTS: Array(32).fill('AB').join(':'),
    PLAY_ACCOUNT_FILE: account,
    PLAY_PUSH_EMAIL: play.pushEmail,
    PLAY_PUSH_AUDIENCE: play.pushAudience,
    PLAY_URL: play.baseUrl,
    PLAY_PUSH_KEYS_URL: play.pushKeysUrl,
    FCM_ACCOUNT_FILE: account,
    FCM_URL: fcm.url,
  };
}
