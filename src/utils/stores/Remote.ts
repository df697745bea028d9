import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { messageOf } from '../api/errors';

/** One answer from the server, with its loading and error states. Only the latest request counts. */
export class Remote<T> {
  /** Null until the first answer. It stays through a reload, and through one that fails. */
  value: T | null = null;
  error: string | null = null;
  private latestRequest = 0;
  private readonly fetch: () => Promise<T>;

  constructor(fetch: () => Promise<T>) {
    this.fetch = fetch;
    makeAutoObservable<this, 'fetch'>(this, { value: observableRef, fetch: false }, { autoBind: true });
  }

  async load(): Promise<void> {
    const request = ++this.latestRequest;
    this.error = null;
    const outcome = await this.fetch().then(
      value => ({ value }),
      error => ({ error: messageOf(error) }),
    );
    if (request === this.latestRequest) runInAction(() => Object.assign(this, outcome));
  }

  reset(): void {
    this.latestRequest++;
    this.value = this.error = null;
  }
}
