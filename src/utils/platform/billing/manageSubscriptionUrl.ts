import { PRODUCT_ID } from '../../../../domain/plans';
import type { StorePlatform } from './types';

/** Takes the store that sold the subscription, which need not be this device's. */
export function manageSubscriptionUrl(platform: StorePlatform): string {
  return platform === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.quickpoll`;
}
