import { withoutParameters } from '../db/errors';
import type { OnFault } from '../jobs/jobs';

const STOP_WITHIN_MS = 25_000;

/** Stops gracefully on a signal, and also after an uncaught error, once that has been reported. */
export function runUntilStopped(server: { onFault: OnFault; close(): Promise<void> }): void {
  let stopping = false;

  function stop(exitCode: number): void {
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), STOP_WITHIN_MS);
    server.close().then(
      () => process.exit(exitCode),
      (error: unknown) => {
        console.error(withoutParameters(error).stack);
        process.exit(1);
      },
    );
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
  process.on('uncaughtException', error => {
    server.onFault(error, 'uncaught');
    stop(1);
  });
}
