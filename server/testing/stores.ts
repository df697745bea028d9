import { expect } from 'vitest';
import type { AppStoreStandIn } from '../local/standIns/appStore';
import type { Client } from './client';
import type { useServer } from './testServer';

export const DAYS = 24 * 3600;

export const verify = (user: Client, platform: string, receipt: string) =>
  user.send('POST', '/subscription/verify', { platform, receipt });

/** Delivers the stores' notifications to a test server. */
export function storesOf(server: ReturnType<typeof useServer>) {
  const postFromAppStore = (body: object) => server.visitor.send('POST', '/subscription/app-store-notifications', body);
  const postFromPlay = ({ body, headers }: { body: object; headers?: Record<string, string> }) =>
    server.visitor.send('POST', '/subscription/play-notifications', body, headers);

  return {
    postFromAppStore,
    postFromPlay,
    async appStoreSays(notice: Parameters<AppStoreStandIn['notification']>[0]) {
      expect((await postFromAppStore(await server.standIns.appStore.notification(notice))).status).toBe(200);
    },
    /** Changes a purchase at Google Play, which then says that something changed. */
    async playChanges(purchaseToken: string, fields: object = {}) {
      const { play } = server.standIns;
      play.change(purchaseToken, fields);
      const notification = await play.notification({ subscriptionNotification: { purchaseToken } });
      expect((await postFromPlay(notification)).status).toBe(200);
    },
  };
}
