import type { Client } from '@bugsnag/js';
import { markHandling, type ErrorReports, type ReportError } from './reports';
import { scrub } from './scrub';

const MAX_WAITING = 10;

let client: Client | undefined;
let userId: string | undefined;
/** Errors from before the server has named a key and Bugsnag has loaded. */
const waiting: [error: Error, unhandled: boolean][] = [];

function send(error: Error, unhandled: boolean): void {
  if (!client) {
    if (waiting.length < MAX_WAITING) waiting.push([error, unhandled]);
    return;
  }
  client.notify(error, event => {
    event.setUser(userId);
    markHandling(event, unhandled);
    // The page's address names a poll or a person.
    event.request = {};
    event.context = undefined;
    event.clearMetadata('script');
  });
}

export const reportError: ReportError = thrown => {
  console.error(thrown);
  send(scrub(thrown), false);
};

export const errorReports: ErrorReports = {
  start() {
    window.addEventListener('error', ({ error }) => error && send(scrub(error), true));
    window.addEventListener('unhandledrejection', ({ reason }) => send(scrub(reason), true));
  },

  configure(bugsnag) {
    if (!bugsnag) return;
    import('@bugsnag/js').then(
      ({ default: Bugsnag }) => {
        client ??= Bugsnag.createClient({
          // Without endpoints, Bugsnag picks its own host by the key.
          ...bugsnag,
          appType: 'browser',
          autoDetectErrors: false,
          autoTrackSessions: false,
          // Breadcrumbs would hold URLs, console output and the words on whatever was tapped.
          enabledBreadcrumbTypes: [],
          collectUserIp: false,
          generateAnonymousId: false,
          trackInlineScripts: false,
          logger: null,
        });
        for (const [error, unhandled] of waiting.splice(0)) send(error, unhandled);
      },
      // Offline, or stopped by a content blocker.
      () => {},
    );
  },

  setUser(id) {
    userId = id ?? undefined;
  },
};
