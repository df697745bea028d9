import { z } from 'zod';
import { Refusal } from '../../core/refusal';

/** Safe as one segment of a URL's path, and short enough to be a key in the database. */
export const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

export const playSubscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIds,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIds }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export type PlaySubscription = z.output<typeof playSubscription>;

const developerNotification = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string(), orderId: z.string() }).optional(),
});

export interface PlayNotification {
  purchaseToken: string;
  /** Set when this order was refunded or charged back. */
  orderId?: string;
}

function decode(data: string): z.output<typeof developerNotification> {
  try {
    return developerNotification.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    throw new Refusal('invalid', 'message.data is not a Google Play notification.');
  }
}

export function readNotification(data: string, packageName: string): PlayNotification | null {
  const notification = decode(data);
  if (notification.packageName !== packageName)
    throw new Refusal('invalid', 'The notification is for another app: check ANDROID_PACKAGE.');
  return notification.voidedPurchaseNotification ?? notification.subscriptionNotification ?? null;
}
