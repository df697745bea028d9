import type { Db } from '../../db/database';
import { alerts, type Alert } from '../../schema/operations';

/** Call it in the transaction that causes the alert. It reaches the log and the operator's webhook soon after. */
export async function raiseAlert(tx: Db, kind: Alert['kind'], pollId: string | null, now: Date): Promise<void> {
  await tx.insert(alerts).values({ kind, pollId, dueAt: now });
}
