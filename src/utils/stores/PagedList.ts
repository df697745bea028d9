import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Topic } from '../../../domain/wire/events';
import { isTransient, messageOf } from '../api/errors';
import type { Source } from './refresher';
import { firstStretch, jointOf, UNREAD, withPage, type Page, type Stretch } from './stretches';

export type { Page };

export interface ListOptions<T> {
  topics?: readonly Topic[];
  /** New rows that would push down the ones in view wait for `reveal`. */
  holdsBack?: boolean;
  /** Picks rows that stay in view though the server lists them no more. */
  lingers?(item: T): boolean;
}

/** Rows this close to the ones in view are kept current, so that they are right by the time they appear. */
const NEAR_ROWS = 10;
/** How far to read on through new rows for the reader's place, before it counts as lost. */
const MOST_PAGES_TO_JOIN = 6;

/**
 * A list that the server pages by cursor. A change makes all of it stale, but only its top and the rows near the
 * reader are read at once. The others are read as the reader nears them, in the same way as the next page.
 */
export class PagedList<T> implements Source {
  error: string | null = null;
  isRefreshing = false;
  isLoadingMore = false;
  /** False until there is something to show, if only that the list is empty. */
  isKnown = false;
  readonly topics: readonly Topic[];
  private stretches: Stretch<T>[] = [firstStretch()];
  private heldKeys: ReadonlySet<string> = new Set();
  private round = 0;
  private keysInView: string[] = [];
  /** How many rows `loadMore` has asked for. */
  private depth = 0;
  private wantsTop = true;
  /** Someone asked for the read under way, and so should hear if it fails. */
  private isAwaited = false;
  private reading: Promise<boolean> | undefined;
  private restarts = 0;
  private readonly fetchPage: (cursor?: string) => Promise<Page<T>>;
  private readonly keyOf: (item: T) => string;
  private readonly options: ListOptions<T>;

  constructor(
    fetchPage: (cursor?: string) => Promise<Page<T>>,
    keyOf: (item: T) => string,
    options: ListOptions<T> = {},
  ) {
    this.fetchPage = fetchPage;
    this.keyOf = keyOf;
    this.options = options;
    this.topics = options.topics ?? [];
    makeObservable<this, 'stretches' | 'heldKeys' | 'all' | 'take' | 'fail'>(this, {
      error: observable,
      isRefreshing: observable,
      isLoadingMore: observable,
      isKnown: observable,
      stretches: observableRef,
      heldKeys: observableRef,
      all: computed,
      items: computed,
      hasMore: computed,
      load: action,
      refresh: action,
      reveal: action,
      loadMore: action,
      seed: action,
      prepend: action,
      reset: action,
      take: action,
      fail: action,
    });
  }

  get items(): T[] {
    return this.all.filter(item => !this.heldKeys.has(this.keyOf(item)));
  }

  get heldBack(): T[] {
    return this.all.filter(item => this.heldKeys.has(this.keyOf(item)));
  }

  get isLoading(): boolean {
    return !this.isKnown && this.error === null;
  }

  get hasMore(): boolean {
    return this.stretches.length > 1 && this.stretches.at(-1)?.round === UNREAD;
  }

  /** Brings the list up to date around the reader, who keeps their place. */
  readAgain = (): Promise<boolean> => {
    this.round++;
    return this.read();
  };

  /** The same, for a read that the user asked for, as with Retry. */
  load = async (): Promise<void> => {
    this.isAwaited = true;
    this.error = null;
    await this.readAgain();
  };

  /** For a reader at the top: shows what was held back, and lets the next read show whatever else is new. */
  reveal(): void {
    if (this.heldKeys.size > 0) this.heldKeys = new Set();
    this.wantsTop = true;
  }

  /** Pull to refresh: starts again from the top, without waiting for a read that may be stuck. */
  refresh = async (): Promise<void> => {
    this.abandonRead();
    this.isRefreshing = this.isAwaited = true;
    this.error = null;
    this.reveal();
    await this.readAgain();
  };

  loadMore = async (): Promise<void> => {
    if (!this.isKnown) return;
    this.depth = this.all.length + 1;
    this.isAwaited = true;
    if (this.hasMore) this.error = null;
    await this.read();
  };

  /** Without this, every row that `loadMore` has brought counts as near the reader. */
  setInView(items: T[]): void {
    this.keysInView = items.map(this.keyOf);
    if (this.isKnown && this.error === null) void this.read();
  }

  /** Shows a stand-in copy, such as the saved one, until the server answers. */
  seed(items: T[]): void {
    if (this.isKnown) return;
    this.stretches = [firstStretch(items)];
    this.isKnown = true;
  }

  /** For a row that the user has just made. */
  prepend(item: T): void {
    const key = this.keyOf(item);
    this.stretches = this.stretches.map((stretch, index) => {
      const others = stretch.items.filter(other => this.keyOf(other) !== key);
      return { ...stretch, items: index === 0 ? [item, ...others] : others };
    });
    this.heldKeys = new Set([...this.heldKeys].filter(held => held !== key));
  }

  reset(): void {
    this.abandonRead();
    this.stretches = [firstStretch()];
    this.heldKeys = new Set();
    this.keysInView = [];
    this.error = null;
    this.isKnown = this.isRefreshing = this.isAwaited = false;
    this.wantsTop = true;
    this.depth = 0;
  }

  private get all(): T[] {
    return this.stretches.flatMap(stretch => stretch.items);
  }

  private get rowsInView(): number[] {
    return this.all.flatMap((item, row) => (this.keysInView.includes(this.keyOf(item)) ? row : []));
  }

  /** The stalest of the stretches that matter now, or -1. Taking turns lets none starve while changes keep coming. */
  private nextToRead(): number {
    const rows = this.rowsInView;
    const from = rows.length > 0 ? Math.min(...rows) - NEAR_ROWS : 0;
    const to = Math.max(this.depth, ...rows.map(row => row + NEAR_ROWS));
    let [next, stalest, start] = [-1, this.round, 0];
    for (const [index, { items, round }] of this.stretches.entries()) {
      const matters = index === 0 || (start < to && start + items.length >= from && !this.isRefreshing);
      if (matters && round < stalest) [next, stalest] = [index, round];
      start += items.length;
    }
    return next;
  }

  private read(): Promise<boolean> {
    if (!this.reading && this.nextToRead() >= 0) this.reading = this.readWhatMatters();
    if (!this.reading) this.isAwaited = false;
    return this.reading ?? Promise.resolve(true);
  }

  /** One request at a time, and every answer is used, however many changes are announced meanwhile. */
  private async readWhatMatters(): Promise<boolean> {
    const { restarts } = this;
    let wasHeard = true;
    for (let at = this.nextToRead(); at >= 0; at = this.nextToRead()) {
      const { round } = this;
      runInAction(() => (this.isLoadingMore = this.hasMore && at === this.stretches.length - 1));
      const outcome = await this.readFrom(at).catch((error: unknown) => ({ error }));
      if (restarts !== this.restarts) return true;
      if ('error' in outcome) {
        this.fail(outcome.error);
        wasHeard = !isTransient(outcome.error);
        if (round === this.round) break;
      } else {
        this.take(at, { ...outcome, round });
        wasHeard = true;
      }
    }
    this.reading = undefined;
    this.isAwaited = false;
    if (wasHeard && this.keysInView.length > 0) this.depth = 0;
    return wasHeard;
  }

  private async readFrom(at: number): Promise<Page<T>> {
    let page = await this.fetchPage(this.stretches[at]?.cursor);
    for (let pages = 1; pages < MOST_PAGES_TO_JOIN && page.nextCursor; pages++) {
      if (this.startsAfresh(at) || jointOf(this.stretches.slice(at), page, this.keyOf).isSure) break;
      const further = await this.fetchPage(page.nextCursor);
      page = { ...further, items: [...page.items, ...further.items] };
    }
    return page;
  }

  /** A reader who has left the top since asking for the latest has a place to keep after all. */
  private startsAfresh(at: number): boolean {
    return at === 0 && this.wantsTop && (this.isRefreshing || (this.rowsInView[0] ?? 0) < NEAR_ROWS);
  }

  private take(at: number, page: Page<T> & { round: number }): void {
    if (this.startsAfresh(at)) {
      this.stretches = withPage([firstStretch()], 0, page, this.keyOf);
      this.heldKeys = new Set();
      this.depth = 0;
    } else {
      const shown = new Set(this.items.map(this.keyOf));
      this.stretches = withPage(this.stretches, at, { ...page, items: this.withLingering(at, page) }, this.keyOf);
      const above = this.options.holdsBack ? this.all.slice(0, this.rowsInView.at(-1) ?? 0) : [];
      this.heldKeys = new Set(above.map(this.keyOf).filter(key => !shown.has(key)));
    }
    // An answer that was already on its way when the latest was asked for is not the latest.
    if (at === 0 && page.round === this.round) this.wantsTop = false;
    if (at === 0) this.isRefreshing = false;
    this.isKnown = true;
    this.isLoadingMore = false;
    this.error = null;
  }

  private withLingering(at: number, page: Page<T>): T[] {
    const { keyOf } = this;
    const itemsOf = (stretches: Stretch<T>[]): T[] => stretches.flatMap(stretch => stretch.items);
    const old = this.stretches.slice(at);
    const past = new Set(itemsOf(jointOf(old, page, keyOf).rest).map(keyOf));
    const items = [...page.items];
    let place = 0;
    for (const item of itemsOf(old).filter(covered => !past.has(keyOf(covered)))) {
      const found = items.findIndex(listed => keyOf(listed) === keyOf(item));
      if (found >= 0) place = found + 1;
      else if (this.keysInView.includes(keyOf(item)) && this.options.lingers?.(item)) items.splice(place++, 0, item);
    }
    return items;
  }

  /** A reader who has rows and asked for nothing is not told that the server is away for a moment. */
  private fail(error: unknown): void {
    if (this.isAwaited || this.isLoadingMore || !this.isKnown || !isTransient(error)) this.error = messageOf(error);
    this.isRefreshing = this.isLoadingMore = false;
    this.wantsTop = !this.isKnown;
  }

  private abandonRead(): void {
    this.restarts++;
    this.reading = undefined;
    this.isLoadingMore = false;
  }
}
