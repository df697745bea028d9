import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { api } from '../api/client';
import { hasCode, isTransient, messageOf } from '../api/errors';
import { loadStandIns } from '../api/standIns';
import { billing } from '../platform/billing';
import type { Billing, ProductResult, StorePurchase } from '../platform/billing/types';
import { reportError } from '../platform/errorReports';
import { appConfig } from './appConfig';
import { session } from './session';

export interface Outcome {
  message: string;
  tone: 'info' | 'error';
}

const RETRY_MS = 30_000;

const OUTCOMES = {
  pending: { tone: 'info', message: 'Your purchase is waiting for approval. Pro starts as soon as it goes through.' },
  unconfirmed: {
    tone: 'info',
    message: "Your purchase is safe, but we couldn't confirm it yet. We'll keep trying, or you can tap Restore.",
  },
  nothing: { tone: 'info', message: 'No active subscription was found for this store account.' },
  unreachable: { tone: 'error', message: "Can't reach the store. Check your connection and try again." },
  failed: { tone: 'error', message: "The store couldn't complete the purchase. Try again." },
  unsupported: { tone: 'info', message: 'Subscribe in the Quick Poll app on your phone. Pro then works here too.' },
  cancelled: null,
} as const satisfies Record<string, Outcome | null>;

async function store(): Promise<Billing> {
  const { mode } = await appConfig.require();
  return (mode === 'local' && (await loadStandIns())?.testStore) || billing;
}

class Subscription {
  /** Null while the store is being asked. */
  product: ProductResult | null = null;
  busy: 'subscribing' | 'restoring' | null = null;
  /** Why the last try did not end in a subscription. */
  outcome: Outcome | null = null;
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();

  constructor() {
    makeAutoObservable<this, 'retries'>(
      this,
      { product: observableRef, outcome: observableRef, retries: false },
      { autoBind: true },
    );
  }

  async loadProduct(): Promise<void> {
    if (this.product?.kind !== 'found') this.product = null;
    this.outcome = null;
    const product = await store().then(
      found => found.product(),
      (): ProductResult => ({ kind: 'unreachable' }),
    );
    runInAction(() => {
      this.product = product;
      if (product.kind !== 'found') this.outcome = OUTCOMES[product.kind];
    });
  }

  subscribe(): Promise<void> {
    return this.run('subscribing', async () => {
      const result = await (await store()).purchase(session.me?.id ?? '');
      if (result.kind === 'purchased') return this.verify(result.purchase);
      return result.kind === 'alreadyOwned' ? this.restoreFromStore() : OUTCOMES[result.kind];
    });
  }

  restore(): Promise<void> {
    return this.run('restoring', this.restoreFromStore);
  }

  /** Verifies, then finishes. Until it is finished the store keeps offering the purchase, so none is lost. */
  async verify(purchase: StorePurchase): Promise<Outcome | null> {
    const { platform, receipt } = purchase;
    clearTimeout(this.retries.get(receipt));
    try {
      session.acceptWrite(await api('POST /subscription/verify', { body: { platform, receipt } }));
    } catch (error) {
      // An expired or refunded App Store purchase would replay for ever. On Play, finishing would acknowledge it.
      if (hasCode(error, 'invalid') && platform === 'ios') await purchase.finish().catch(reportError);
      if (!isTransient(error)) return { tone: 'error', message: messageOf(error) };
      this.retries.set(receipt, setTimeout(this.verify, RETRY_MS, purchase));
      return OUTCOMES.unconfirmed;
    }
    await purchase.finish().catch(reportError);
    return session.isPro ? null : OUTCOMES.nothing;
  }

  reset(): void {
    this.busy = this.outcome = null;
    this.retries.forEach(timer => clearTimeout(timer));
    this.retries.clear();
  }

  private async restoreFromStore(): Promise<Outcome | null> {
    const result = await (await store()).restore();
    if (result.kind !== 'restored') return OUTCOMES[result.kind];
    let outcome: Outcome | null = OUTCOMES.nothing;
    for (const purchase of result.purchases) outcome = await this.verify(purchase);
    return session.isPro ? null : outcome;
  }

  private async run(busy: 'subscribing' | 'restoring', step: () => Promise<Outcome | null>): Promise<void> {
    if (this.busy) return;
    this.busy = busy;
    this.outcome = null;
    const outcome = await step().catch((error): Outcome => ({ tone: 'error', message: messageOf(error) }));
    runInAction(() => {
      this.busy = null;
      this.outcome = outcome;
    });
  }
}

export const subscription = new Subscription();
