import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { AUDIENCES, type Audience, type Category } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { PollList } from './PollList';
import { polls } from './polls';

export type FeedsSnapshot = Record<Audience | 'daily', Poll[]>;

/** Home's two feeds and its Daily Poll. */
class Feeds {
  scope: Audience = 'public';
  category: Category | null = null;
  dailyId: string | null = null;
  private readonly newestFirst = { friends: this.listOf('friends'), public: this.listOf('public') };
  private byCategory: PollList | null = null;

  constructor() {
    makeAutoObservable<this, 'newestFirst' | 'byCategory'>(
      this,
      { newestFirst: false, byCategory: observableRef },
      { autoBind: true },
    );
    polls.keep(() => [...this.newestFirst.friends.top, ...this.newestFirst.public.top, this.dailyId ?? '']);
  }

  get current(): PollList {
    return this.byCategory ?? this.newestFirst[this.scope];
  }

  get snapshot(): FeedsSnapshot {
    const copies = (ids: string[]): Poll[] =>
      ids.flatMap(id => polls.confirmed(id) ?? []).filter(poll => poll.status !== 'deleted');
    return {
      daily: copies(this.dailyId ? [this.dailyId] : []),
      friends: copies(this.newestFirst.friends.top),
      public: copies(this.newestFirst.public.top),
    };
  }

  restore(snapshot: FeedsSnapshot): void {
    this.dailyId = polls.absorb(snapshot.daily)[0] ?? null;
    for (const scope of AUDIENCES) this.newestFirst[scope].seed(polls.absorb(snapshot[scope]));
  }

  setScope(scope: Audience): void {
    if (scope === this.scope) return;
    this.scope = scope;
    this.raiseCategory();
  }

  toggleCategory(category: Category): void {
    this.category = category === this.category ? null : category;
    this.raiseCategory();
  }

  add(poll: Poll): void {
    this.newestFirst[poll.audience].prepend(poll.id);
    if (poll.audience === this.scope) void this.byCategory?.load();
  }

  reset(): void {
    this.category = this.dailyId = this.byCategory = null;
    for (const scope of AUDIENCES) this.newestFirst[scope].reset();
  }

  /** Reorders what is loaded at once, offline too. The server's answer then covers the whole feed. */
  private raiseCategory(): void {
    const { scope, category } = this;
    this.byCategory = category && this.listOf(scope, category);
    const loaded = this.newestFirst[scope].top;
    const isRaised = (id: string): boolean => polls.confirmed(id)?.category === category;
    this.byCategory?.seed([...loaded.filter(isRaised), ...loaded.filter(id => !isRaised(id))]);
  }

  private listOf(scope: Audience, category?: Category): PollList {
    return new PollList(async cursor => {
      const page = await api('GET /feed', { query: { scope, category, cursor } });
      if (!cursor) runInAction(() => (this.dailyId = page.daily && (polls.absorb([page.daily])[0] ?? null)));
      return page;
    });
  }
}

export const feeds = new Feeds();
