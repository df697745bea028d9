import Bugsnag from '@bugsnag/react-native';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { bugsnagApiKey } from '../../../../app.json';
import { isFirebaseConfigured } from '../isFirebaseConfigured';
import { markHandling, type ErrorReports, type ReportError } from './reports';
import { scrub } from './scrub';

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
};

/** Calls `done` once the native side holds the report, which it keeps until the phone is online. */
function notifyBugsnag(error: Error, unhandled: boolean, done = (): void => {}): void {
  if (!Bugsnag.isStarted()) return done();
  Bugsnag.notify(error, event => markHandling(event, unhandled), done);
}

export const reportError: ReportError = thrown => {
  if (__DEV__) console.warn(thrown);
  const error = scrub(thrown);
  if (isFirebaseConfigured()) recordError(getCrashlytics(), error);
  notifyBugsnag(error, false);
};

export const errorReports: ErrorReports = {
  start() {
    // This installs Crashlytics's handler, so ours runs first and hands it the cleaned error.
    if (isFirebaseConfigured()) getCrashlytics();
    // The native side has started Bugsnag with the same key. Breadcrumbs would hold URLs and console output.
    if (bugsnagApiKey) Bugsnag.start({ onBreadcrumb: () => false });

    const next = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((thrown, isFatal) => {
      const error = scrub(thrown);
      notifyBugsnag(error, true, () => next(__DEV__ ? thrown : error, isFatal));
    });

    // Crashlytics watches a Promise polyfill that Hermes does not use. In debug builds React Native watches.
    if (!__DEV__) {
      HermesInternal.enablePromiseRejectionTracker?.({
        allRejections: true,
        onUnhandled: (_id, error) => reportError(error),
      });
    }
  },

  configure() {},

  setUser(userId) {
    if (isFirebaseConfigured()) void setUserId(getCrashlytics(), userId ?? '');
    if (Bugsnag.isStarted()) Bugsnag.setUser(userId ?? undefined);
  },
};
