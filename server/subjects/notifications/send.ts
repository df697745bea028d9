import { inArray, sql } from 'drizzle-orm';
import type { BaseLogger } from 'pino';
import { sessions } from '../../schema/accounts';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Fcm } from '../../services/fcm/fcm';
import type { SendOutcome } from '../../services/fcm/outcome';
import { claimBatch, type Claim } from './claim';
import { deliveries, type Lane } from '../../schema/notifications';
import { retryAt } from './timing';

export interface Sending {
  db: Db;
  clock: Clock;
  fcm: Fcm;
  log: Pick<BaseLogger, 'warn'>;
}

type Attempt = Claim & SendOutcome;

async function recordAttempts(tx: Db, attempts: Attempt[], now: Date): Promise<void> {
  const rejected = attempts.filter(({ fate }) => fate === 'tokenRejected').map(({ push }) => push.token);
  if (rejected.length > 0)
    await tx.update(sessions).set({ pushToken: null }).where(inArray(sessions.pushToken, rejected));

  const retries = attempts.flatMap(attempt => {
    const at = attempt.fate === 'notAccepted' && retryAt(now, attempt.attempts, attempt.retryAfterSeconds);
    return at ? { id: attempt.id, at } : [];
  });
  if (retries.length > 0) {
    await tx.execute(sql`
      update ${deliveries} set claimed = false, due_at = retry.at
      from json_to_recordset(${JSON.stringify(retries)}::text::json) as retry (id bigint, at timestamptz)
      where ${deliveries.id} = retry.id`);
  }
  const finished = attempts.filter(({ id }) => !retries.some(retry => retry.id === id)).map(({ id }) => id);
  await tx.delete(deliveries).where(inArray(deliveries.id, finished));
}

/** Sends a batch of the lane's due deliveries, and says whether there were any. No transaction waits on FCM. */
export async function sendBatch({ db, clock, fcm, log }: Sending, lane: Lane): Promise<boolean> {
  const claims = await db.transaction(tx => claimBatch(tx, lane, clock.now()));
  if (!claims) return false;

  const attempts = await Promise.all(claims.map(async claim => ({ ...claim, ...(await fcm.send(claim.push)) })));
  const reasons = attempts.flatMap(attempt => ('reason' in attempt ? attempt.reason : []));
  if (reasons.length > 0) log.warn({ lane, pushes: reasons.length, reasons: [...new Set(reasons)] }, 'pushes failed');

  await db.transaction(tx => recordAttempts(tx, attempts, clock.now()));
  return true;
}
