import type { Logger } from 'pino';
import { isOutage, withoutParameters } from './db/errors';
import { Refusal } from './core/refusal';
import type { OnFault } from './jobs/jobs';
import type { ErrorReports } from './services/bugsnag/bugsnag';

/** Logs an unexpected error, and reports it unless it is only an outage. */
export function faultHandler(log: Logger, reports: ErrorReports): OnFault {
  return (error, during) => {
    const safe = withoutParameters(error);
    if (error instanceof Refusal || isOutage(error)) return log.warn({ during }, safe.message);
    // Only the stack: an error's other properties can hold what a request carried.
    log.error({ during, stack: safe.stack }, safe.message);
    reports.reportError(safe);
  };
}
