import { apiAs } from '../api/client';
import { isTransient } from '../api/errors';
import { reportError } from '../platform/errorReports';
import { sessionVault } from '../platform/sessionVault';
import { connection } from './connection';

/*
 * A sign-out takes effect on the device at once. Until the server has heard of it too, the sign-in lives on there
 * and the phone gets its pushes, so its token is kept for that one request. `Write` cannot do this: its writes end
 * with their sign-in.
 */

const untold = new Set<string>();

const save = (): Promise<void> => sessionVault.saveSignOuts([...untold]).catch(reportError);

export async function tellServerOfSignOut(token: string): Promise<void> {
  if (untold.has(token)) return;
  untold.add(token);
  void save();
  for (let failures = 0; ; failures++) {
    const error = await apiAs(token, 'POST /auth/sign-out').then(
      () => null,
      (failure: unknown) => failure,
    );
    if (!isTransient(error)) break;
    await connection.beforeRetry(error, failures);
  }
  untold.delete(token);
  await save();
}

export async function resumeSignOuts(): Promise<void> {
  for (const token of await sessionVault.readSignOuts()) void tellServerOfSignOut(token);
}
