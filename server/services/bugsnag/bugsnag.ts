import { setTimeout as sleep } from 'node:timers/promises';
import Bugsnag from '@bugsnag/js';

// Bugsnag's client has no time-out and no limit of its own, and an outage can fail every request at once.
const WAIT_MS = 3000;
const MAX_IN_FLIGHT = 20;

export interface BugsnagSettings {
  apiKey: string;
  /** Given only when the operator set them. Any at all stop Bugsnag's client from picking a host by the key. */
  endpoints?: { notify: string; sessions: string };
}

/** The hosts that Bugsnag's client picks: the second pair for a key that starts with 00000. */
export function ownEndpoints(apiKey: string): NonNullable<BugsnagSettings['endpoints']> {
  const domain = apiKey.startsWith('00000') ? 'bugsnag.smartbear.com' : 'bugsnag.com';
  return { notify: `https://notify.${domain}`, sessions: `https://sessions.${domain}` };
}

export interface ErrorReports {
  /** Sends the error's class, message and stack, and nothing else about it. */
  reportError(error: unknown): void;
  /** Waits, for a few seconds at most, for the reports under way. */
  flush(): Promise<void>;
}

export function createErrorReports(settings: BugsnagSettings | null): ErrorReports {
  if (!settings) return { reportError() {}, async flush() {} };

  const client = Bugsnag.createClient({
    ...settings,
    appType: 'server',
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // A cause can be a database error, which quotes its query's parameters.
    onError: event => void event.errors.splice(1),
  });
  const inFlight = new Set<Promise<unknown>>();

  return {
    reportError(error) {
      if (inFlight.size >= MAX_IN_FLIGHT) return;
      // Bugsnag would attach the contents of anything that is not an Error.
      const reportable = error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`);
      const sent = new Promise(resolve => client.notify(reportable, undefined, resolve));
      const report = Promise.race([sent, sleep(WAIT_MS, null, { ref: false })]);
      inFlight.add(report);
      void report.then(() => inFlight.delete(report));
    },
    async flush() {
      await Promise.all(inFlight);
    },
  };
}
