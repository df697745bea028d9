import { makeAutoObservable, observableRef } from 'mobx';
import type { Destination } from '../links/destination';

export type { Destination, PaywallReason } from '../links/destination';

/** A screen that a link, a push or a refusal asked for. It waits here through sign-in and Profile Setup. */
class Destinations {
  pending: Destination | null = null;

  constructor() {
    makeAutoObservable(this, { pending: observableRef });
  }

  open(destination: Destination): void {
    this.pending = destination;
  }

  take(): Destination | null {
    const destination = this.pending;
    this.pending = null;
    return destination;
  }
}

export const destinations = new Destinations();
