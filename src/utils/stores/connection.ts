import { makeAutoObservable } from 'mobx';
import { notices } from './notices';

export const RECONNECT_MESSAGE = 'Reconnect to vote';

class Connection {
  hasNetwork = true;
  private serverLost = false;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  get offline(): boolean {
    return !this.hasNetwork || this.serverLost;
  }

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
  }

  setServerLost(serverLost: boolean): void {
    this.serverLost = serverLost;
  }

  /** Votes and posts are never queued: offline, they are refused on the spot. */
  refuseIfOffline(): boolean {
    if (this.offline) notices.show(RECONNECT_MESSAGE, 'error');
    return this.offline;
  }
}

export const connection = new Connection();
