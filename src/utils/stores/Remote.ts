import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Topic } from '../../../domain/wire/events';
import { isTransient, messageOf } from '../api/errors';
import { OneAtATime, type Source } from './refresher';

/** One answer from the server, with its loading and error states. */
export class Remote<T> implements Source {
  /** Null until the first answer. It stays through a reload, and through one that fails. */
  value: T | null = null;
  error: string | null = null;
  readonly topics: readonly Topic[];
  /** Someone asked for the read under way, and so should hear if it fails. */
  private isAwaited = false;
  private resets = 0;
  private readonly reads = new OneAtATime(() => this.read());
  private readonly fetch: () => Promise<T>;

  constructor(fetch: () => Promise<T>, topics: readonly Topic[] = []) {
    this.fetch = fetch;
    this.topics = topics;
    makeObservable(this, { value: observableRef, error: observable, reset: action });
  }

  /** For a read that the user asked for, as with Retry. */
  load = async (): Promise<void> => {
    this.isAwaited = true;
    runInAction(() => (this.error = null));
    await this.reads.run();
  };

  readAgain = (): Promise<boolean> => this.reads.run();

  reset(): void {
    this.resets++;
    this.reads.reset();
    this.value = this.error = null;
  }

  private async read(): Promise<boolean> {
    const { resets, isAwaited } = this;
    this.isAwaited = false;
    const take = (outcome: Partial<Remote<T>>): unknown =>
      resets === this.resets && runInAction(() => Object.assign(this, outcome));
    try {
      take({ value: await this.fetch(), error: null });
      return true;
    } catch (error) {
      if (isAwaited || this.value === null || !isTransient(error)) take({ error: messageOf(error) });
      return !isTransient(error);
    }
  }
}
