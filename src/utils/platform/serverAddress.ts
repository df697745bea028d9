import { serverHost } from '../../../app.json';

/**
 * An origin, without a trailing slash. A debug build talks to local mode, which answers only on loopback:
 * an Android device reaches it after `adb reverse tcp:3000 tcp:3000`.
 */
export const SERVER_ADDRESS: string = __DEV__ ? 'http://127.0.0.1:3000' : `https://${serverHost}`;
