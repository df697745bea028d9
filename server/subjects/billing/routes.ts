import type { FastifyBaseLogger } from 'fastify';
import { readMe } from '../profile/me';
import { MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Route } from '../../http/api';
import { Refusal, unavailable } from '../../core/refusal';
import type { AppStore } from '../../services/appStore/appStore';
import type { Play } from '../../services/play/play';
import type { PlayNotification } from '../../services/play/wire';
import { appStoreStatement } from './appStoreStatement';
import { claimSubscription } from './claimSubscription';
import { playStatement } from './playStatement';
import { recordStatement } from './recordStatement';
import type { Statement } from './statement';

/** Every check of a Play receipt spends the app's daily quota at Google. */
const RECEIPTS_PER_USER = { max: 120, timeWindow: 10 * MINUTE };

interface Needs {
  db: Db;
  clock: Clock;
  appStore: AppStore;
  play: Play;
}

export function billingRoutes(route: Route, { db, clock, appStore, play }: Needs): void {
  // After a 503 the app keeps the purchase unfinished and Pub/Sub pushes again, so nothing is lost.
  function askPlay(purchase: PlayNotification, log: FastifyBaseLogger): Promise<Statement | null> {
    return playStatement(play, purchase).catch((error: unknown) => {
      log.error({ err: error }, 'Google Play gave no usable answer');
      throw unavailable("Google Play can't be reached, but your purchase is safe.");
    });
  }

  async function record(statement: Statement | null): Promise<Record<string, never>> {
    if (statement) await db.transaction(tx => recordStatement(tx, statement, clock.now()));
    return {};
  }

  route(
    'POST /subscription/verify',
    async ({ viewer, log, body: { platform, receipt } }) => {
      const statement =
        platform === 'ios'
          ? appStoreStatement({ transaction: await appStore.verifyReceipt(receipt) })
          : await askPlay({ purchaseToken: receipt }, log);
      if (!statement) throw new Refusal('invalid', 'The store knows no Quick Poll subscription with that receipt.');
      await claimSubscription(db, viewer.id, statement, clock.now());
      return readMe(db, viewer.id, clock.now());
    },
    { rate: RECEIPTS_PER_USER },
  );

  route('POST /subscription/app-store-notifications', async ({ body }) => {
    const notification = await appStore.verifyNotification(body.signedPayload);
    return record(notification && appStoreStatement(notification));
  });

  route('POST /subscription/play-notifications', async ({ headers, body, log }) => {
    const notification = await play.verifyNotification(headers.authorization, body.message.data);
    return record(notification && (await askPlay(notification, log)));
  });
}
