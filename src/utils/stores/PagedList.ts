import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { messageOf } from '../api/errors';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

type Activity = 'idle' | 'loading' | 'refreshing' | 'paging';

/** A list that the server pages by cursor. */
export class PagedList<T> {
  items: T[] = [];
  error: string | null = null;
  /** False until there is something to show, if only that the list is empty. */
  private settled = false;
  private cursor: string | null = null;
  private activity: Activity = 'idle';
  private answered = false;
  private latestRequest = 0;
  private running: Promise<void> | undefined;
  private readonly fetchPage: (cursor?: string) => Promise<Page<T>>;
  private readonly keyOf: (item: T) => string;

  constructor(fetchPage: (cursor?: string) => Promise<Page<T>>, keyOf: (item: T) => string) {
    this.fetchPage = fetchPage;
    this.keyOf = keyOf;
    makeObservable<this, 'settled' | 'cursor' | 'activity' | 'run'>(this, {
      items: observableRef,
      error: observable,
      settled: observable,
      cursor: observable,
      activity: observable,
      isLoading: computed,
      isRefreshing: computed,
      isLoadingMore: computed,
      hasMore: computed,
      seed: action,
      prepend: action,
      reset: action,
      run: action,
    });
  }

  get isLoading(): boolean {
    return !this.settled && this.error === null;
  }

  get isRefreshing(): boolean {
    return this.activity === 'refreshing';
  }

  get isLoadingMore(): boolean {
    return this.activity === 'paging';
  }

  get hasMore(): boolean {
    return this.cursor !== null;
  }

  get wasRequested(): boolean {
    return this.latestRequest > 0;
  }

  /** Brings the top up to date and keeps the pages below it, so that the reader keeps their place. */
  load = (): Promise<void> =>
    this.run('loading', undefined, ({ items, nextCursor }) => {
      const last = items.at(-1);
      const joint = last && nextCursor ? this.items.findIndex(item => this.keyOf(item) === this.keyOf(last)) : -1;
      const below = joint < 0 ? [] : this.items.slice(joint + 1);
      return below.length > 0 && this.answered
        ? { items: [...items, ...below], nextCursor: this.cursor }
        : { items, nextCursor };
    });

  refresh = (): Promise<void> => this.run('refreshing', undefined, page => page);

  loadMore = async (): Promise<void> => {
    // A list reaches its end once. If that happens during a reload, the next page must follow it.
    if (this.activity !== 'idle' && this.activity !== 'paging') await this.running;
    if (this.cursor === null || this.activity !== 'idle') return;
    await this.run('paging', this.cursor, page => ({ ...page, items: [...this.items, ...page.items] }));
  };

  /** Shows a stand-in copy, such as the cached one, until the server answers. */
  seed(items: T[]): void {
    if (this.answered || items.length === 0) return;
    this.items = items;
    this.settled = true;
  }

  prepend(item: T): void {
    this.items = this.distinct([item, ...this.items]);
  }

  reset(): void {
    this.items = [];
    this.error = this.cursor = null;
    this.settled = this.answered = false;
    this.activity = 'idle';
    this.latestRequest = 0;
    this.running = undefined;
  }

  private run(activity: Activity, cursor: string | undefined, combine: (page: Page<T>) => Page<T>): Promise<void> {
    const request = ++this.latestRequest;
    const finish = (apply: () => void): void =>
      runInAction(() => {
        if (request !== this.latestRequest) return;
        this.activity = 'idle';
        apply();
      });
    this.activity = activity;
    this.error = null;
    this.running = this.fetchPage(cursor).then(
      page =>
        finish(() => {
          const { items, nextCursor } = combine(page);
          this.items = this.distinct(items);
          this.cursor = nextCursor;
          this.settled = this.answered = true;
        }),
      error => finish(() => (this.error = messageOf(error))),
    );
    return this.running;
  }

  private distinct(items: T[]): T[] {
    return [...new Map(items.map(item => [this.keyOf(item), item])).values()];
  }
}
