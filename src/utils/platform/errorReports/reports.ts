import type { AppConfig } from '../../../../domain/wire/service';

/** For errors that point to a bug. Being offline and a refusal from the server are not worth a report. */
export type ReportError = (error: unknown) => void;

export interface ErrorReports {
  /** For the entry file: from here on, uncaught errors are reported. */
  start(): void;
  /** Gives the browser its key, which comes from the server. A phone's is built in. */
  configure(bugsnag: AppConfig['bugsnag']): void;
  setUser(userId: string | null): void;
}

/** Bugsnag takes every error that it is handed for a handled one. */
export function markHandling(event: { unhandled: boolean; severity: string }, unhandled: boolean): void {
  event.unhandled = unhandled;
  event.severity = unhandled ? 'error' : 'warning';
}
