import { makeAutoObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { sharedDestination, type Destination } from '../links/destination';
import { browserTab } from '../platform/browserTab';
import { keepOnDevice } from './deviceCopy';
import { onSignOut, type Ending } from './lifecycle';

export type { Destination, PaywallReason } from '../links/destination';

/** After this long, whoever opens the app has not come for the link. */
const LINK_WAITS_MS = 24 * 60 * 60 * 1000;
/** A sign-in that expires this soon after a link was opened had expired before it. */
const FOUND_EXPIRED_WITHIN_MS = 10_000;

const sharedLink = z.object({ to: sharedDestination, at: z.number() });
type SharedLink = z.output<typeof sharedLink>;

/** A screen that a link, a push or a refusal asked for. It waits here through sign-in and Profile Setup. */
class Destinations {
  pending: Destination | null = null;
  /** The latest destination, if it is one that any user may be led to: a poll, an invite or an invitation. */
  private shared: SharedLink | null = null;

  constructor() {
    makeAutoObservable<this, 'shared'>(this, { pending: observableRef, shared: observableRef });
  }

  get waitingLink(): SharedLink | null {
    return this.pending && this.shared;
  }

  open(destination: Destination): void {
    const to = sharedDestination.safeParse(destination).data;
    this.pending = destination;
    this.shared = to ? { to, at: Date.now() } : null;
  }

  take(): Destination | null {
    const destination = this.pending;
    this.pending = null;
    return destination;
  }

  /** The link that started this launch comes first. */
  restore(saved: SharedLink): void {
    if (this.pending || Date.now() - saved.at > LINK_WAITS_MS) return;
    this.pending = saved.to;
    this.shared = saved;
  }

  /** Nothing waits for the next user, except a shared link that only an expired sign-in kept from opening. */
  leave(ending: Ending): void {
    const { shared, pending } = this;
    const wasThwarted = ending === 'expired' && shared && (pending || Date.now() - shared.at < FOUND_EXPIRED_WITHIN_MS);
    this.shared = wasThwarted ? shared : null;
    this.pending = this.shared?.to ?? null;
  }
}

export const destinations = new Destinations();

keepOnDevice({
  key: 'link',
  schema: sharedLink,
  value: () => destinations.waitingLink,
  restore: saved => destinations.restore(saved),
  lasts: 'untilSignOut',
});

onSignOut(ending => {
  destinations.leave(ending);
  browserTab.forgetAddress();
});
