import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { packageFile } from '../core/packageFiles';
import { APPLE_ISSUER } from '../services/appleId/settings';
import { BUGSNAG_NOTIFY_URL, BUGSNAG_SESSIONS_URL } from '../services/bugsnag/bugsnag';
import { FCM_URL } from '../services/fcm/fcm';
import type { ServiceAccount } from '../services/google/google';
import type { Settings } from '../settings';
import { databaseUrl, logLevel, port, readEnvironment, secret } from './environment';

const text = z.string();
const url = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = <Item extends z.ZodType<string, string>>(item: Item) =>
  text.transform(value => value.split(/[\s,]+/).filter(Boolean)).pipe(z.array(item));

function file<T>(kind: string, read: (bytes: Buffer) => T): z.ZodType<T, string> {
  return text.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(syscall ? `cannot read ${path} (${code})` : `${path} is not ${kind}`);
      return z.NEVER;
    }
  });
}

const pkcs8 = (key: Buffer | string): string =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const accountKey = z.object({ project_id: text, client_email: text, private_key: text, token_uri: url });
const serviceAccount = file("a Google service account's JSON key", (bytes): ServiceAccount & { projectId: string } => {
  const key = accountKey.parse(JSON.parse(new TextDecoder().decode(bytes)));
  return {
    projectId: key.project_id,
    clientEmail: key.client_email,
    privateKey: pkcs8(key.private_key),
    tokenUrl: key.token_uri,
  };
});

const environment = z.object({
  HOST: text.default('127.0.0.1'),
  PORT: port,
  LOG_LEVEL: logLevel.default('info'),
  DATABASE_URL: databaseUrl,
  PHOTO_DIR: text,
  SECRET: secret,
  PUBLIC_URL: url.refine(
    value => URL.canParse(value) && new URL(value).pathname === '/',
    'must be an origin, with no path',
  ),
  TRUSTED_PROXIES: list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges')).default(
    ['127.0.0.1', '::1'],
  ),
  OPERATOR_NAME: text,
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  APPLE_BUNDLE_ID: text.default('app.quickpoll'),
  APPLE_SERVICES_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: file('a .p8 private key', pkcs8),
  APPLE_ID_URL: url.default(APPLE_ISSUER),
  APP_STORE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APP_STORE_ROOT_FILE: file('a certificate', bytes => new X509Certificate(bytes).raw),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
  ANDROID_PACKAGE: text.default('app.quickpoll'),
  ANDROID_FINGERPRINTS: list(
    text.toUpperCase().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints, as AB:CD:…'),
  ),
  PLAY_ACCOUNT_FILE: serviceAccount,
  PLAY_PUSH_EMAIL: z.email('must be an e-mail address'),
  PLAY_PUSH_AUDIENCE: text.optional(),
  PLAY_URL: url.default('https://androidpublisher.googleapis.com'),
  PLAY_PUSH_KEYS_URL: url.default('https://www.googleapis.com/oauth2/v3/certs'),
  FCM_ACCOUNT_FILE: serviceAccount,
  FCM_URL: url.default(FCM_URL),
  BUGSNAG_API_KEY: text.regex(/^[0-9a-f]{32}$/i, 'must be 32 hexadecimal digits').optional(),
  BUGSNAG_NOTIFY_URL: url.default(BUGSNAG_NOTIFY_URL),
  BUGSNAG_SESSIONS_URL: url.default(BUGSNAG_SESSIONS_URL),
});

export const SETTING_NAMES = Object.keys(environment.shape);

export interface Production {
  host: string;
  port: number;
  logLevel: string;
  databaseUrl: string;
  settings: Settings;
}

export function readProduction(): Production {
  const env = readEnvironment(environment);
  const publicUrl = new URL(env.PUBLIC_URL).origin;
  const settings: Settings = {
    mode: 'production',
    secret: env.SECRET,
    publicUrl,
    photoDir: resolve(env.PHOTO_DIR),
    webDir: packageFile('dist/web'),
    trustedProxies: env.TRUSTED_PROXIES,
    operator: { name: env.OPERATOR_NAME, email: env.OPERATOR_EMAIL },
    androidFingerprints: env.ANDROID_FINGERPRINTS,
    appleId: {
      baseUrl: env.APPLE_ID_URL,
      bundleId: env.APPLE_BUNDLE_ID,
      servicesId: env.APPLE_SERVICES_ID,
      redirectUri: `${publicUrl}/app/`,
      teamId: env.APPLE_TEAM_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: env.APPLE_KEY_FILE,
    },
    appStore: {
      bundleId: env.APPLE_BUNDLE_ID,
      appAppleId: env.APP_STORE_APP_ID,
      rootCertificates: [env.APP_STORE_ROOT_FILE],
      onlineChecks: env.APP_STORE_ONLINE_CHECKS,
    },
    play: {
      baseUrl: env.PLAY_URL,
      packageName: env.ANDROID_PACKAGE,
      account: env.PLAY_ACCOUNT_FILE,
      pushKeysUrl: env.PLAY_PUSH_KEYS_URL,
      pushAudience: env.PLAY_PUSH_AUDIENCE ?? `${publicUrl}/subscription/play-notifications`,
      pushEmail: env.PLAY_PUSH_EMAIL,
    },
    fcm: { url: env.FCM_URL, projectId: env.FCM_ACCOUNT_FILE.projectId, account: env.FCM_ACCOUNT_FILE },
    bugsnag: env.BUGSNAG_API_KEY
      ? { apiKey: env.BUGSNAG_API_KEY, notifyUrl: env.BUGSNAG_NOTIFY_URL, sessionsUrl: env.BUGSNAG_SESSIONS_URL }
      : null,
  };
  return { host: env.HOST, port: env.PORT, logLevel: env.LOG_LEVEL, databaseUrl: env.DATABASE_URL, settings };
}
