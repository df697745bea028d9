/** Bugsnag takes every error that it is handed for a handled one. */
export function markHandling(event: { unhandled: boolean; severity: string }, unhandled: boolean): void {
  event.unhandled = unhandled;
  event.severity = unhandled ? 'error' : 'warning';
}
