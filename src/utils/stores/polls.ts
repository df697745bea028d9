import { compareStructural, makeAutoObservable, observable, runInAction } from 'mobx';
import type { Choice, Via, Winner } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { hasCode, messageOf } from '../api/errors';
import { attempt } from './notices';
import { asRemoved, COUNT_OF, merged, withCounts, withPendingVote, type Counts, type PendingVote } from './pollMerging';
import { pushes } from './pushes';

export const MAX_POLLS = 1000;

/** Every poll that the app knows, by id. Lists hold ids, so one change shows on every screen. */
class Polls {
  /** The server's copies, in the order that they first arrived. */
  private readonly known = observable.map<string, Poll>({}, { deep: false });
  private readonly pendingVotes = observable.map<string, PendingVote>({}, { deep: false });
  private readonly loadErrors = observable.map<string, string>();
  // Maps, not sets: MobX tracks a map by key, while any change to a set would render every card.
  private readonly missing = observable.map<string, true>();
  private readonly unlisted = observable.map<string, true>();
  private readonly votedNow = observable.map<string, true>();
  private readonly keepers: (() => Iterable<string>)[] = [];

  constructor() {
    makeAutoObservable<this, 'keepers'>(this, { keepers: false });
  }

  /** The poll as the user should see it, with a vote that is still on its way. */
  get(id: string): Poll | undefined {
    const poll = this.known.get(id);
    return poll && withPendingVote(poll, this.pendingVotes.get(id));
  }

  /** The poll as the server last told it. */
  confirmed(id: string): Poll | undefined {
    return this.known.get(id);
  }

  isMissing(id: string): boolean {
    return this.missing.has(id);
  }

  isListed(id: string): boolean {
    return !this.missing.has(id) && !this.unlisted.has(id);
  }

  loadError(id: string): string | undefined {
    return this.loadErrors.get(id);
  }

  justVoted(id: string): boolean {
    return this.votedNow.has(id) && Boolean(this.get(id)?.myVote);
  }

  get quickPickVotesOnTheirWay(): number {
    return [...this.pendingVotes.values()].filter(vote => vote.via === 'quickpick').length;
  }

  /** Names polls that must stay in memory. Any other may be dropped, and is read again when it is next shown. */
  keep(ids: () => Iterable<string>): void {
    this.keepers.push(ids);
  }

  absorb(arrivals: Poll[]): string[] {
    for (const arrived of arrivals) {
      const known = this.known.get(arrived.id);
      this.put(known ? merged(known, arrived) : arrived);
      this.missing.delete(arrived.id);
      this.loadErrors.delete(arrived.id);
    }
    const ids = arrivals.map(poll => poll.id);
    this.trim(ids);
    return ids;
  }

  async load(id: string): Promise<void> {
    this.loadErrors.delete(id);
    try {
      this.absorb([await api('GET /polls/:id', { params: { id } })]);
    } catch (error) {
      if (hasCode(error, 'not_found')) this.forget(id);
      else runInAction(() => this.loadErrors.set(id, messageOf(error)));
    }
  }

  setCounts(id: string, counts: Counts): void {
    this.change(id, poll => withCounts(poll, counts));
  }

  close(id: string, winner: Winner): void {
    this.change(id, poll => (poll.status === 'open' ? { ...poll, status: 'closed', winner } : poll));
  }

  showRemoved(id: string): void {
    this.change(id, asRemoved);
  }

  beginVote(poll: Poll, choice: Choice, via: Via): void {
    this.pendingVotes.set(poll.id, { choice, via, countBefore: poll[COUNT_OF[choice]] });
    this.votedNow.set(poll.id, true);
  }

  confirmVote(id: string, receipt: Counts & { myVote: Choice }): void {
    this.change(id, poll => merged(poll, { ...withCounts(poll, receipt), myVote: receipt.myVote }));
    this.pendingVotes.delete(id);
  }

  dropVote(id: string): void {
    this.pendingVotes.delete(id);
  }

  async follow(id: string): Promise<boolean> {
    const show = (isFollowing: boolean): void => this.change(id, poll => ({ ...poll, isFollowing }));
    show(true);
    const followed = await attempt(() => api('PUT /polls/:id/follow', { params: { id } }));
    if (followed) void pushes.offer();
    else show(false);
    return followed;
  }

  remove(id: string): Promise<boolean> {
    return attempt(async () => {
      this.absorb([await api('DELETE /polls/:id', { params: { id } })]);
      this.unlist(id);
    });
  }

  /** Takes a poll out of every list, though it can still be opened. */
  unlist(id: string): void {
    this.unlisted.set(id, true);
  }

  /** After an unblock, the server's next answers decide again what is listed. */
  relistAll(): void {
    this.unlisted.clear();
  }

  /** For a poll that does not exist, or that this user may no longer see. */
  forget(id: string): void {
    this.known.delete(id);
    this.missing.set(id, true);
  }

  forgetFriendsOnlyBy(handle: string): void {
    for (const poll of [...this.known.values()]) if (poll.author?.handle === handle) this.forget(poll.id);
  }

  reset(): void {
    const { known, pendingVotes, loadErrors, missing, unlisted, votedNow } = this;
    for (const collection of [known, pendingVotes, loadErrors, missing, unlisted, votedNow]) collection.clear();
  }

  private change(id: string, update: (poll: Poll) => Poll): void {
    const poll = this.known.get(id);
    if (poll) this.put(update(poll));
  }

  /** An unchanged poll keeps its identity, so reloading a feed renders no card again. */
  private put(poll: Poll): void {
    if (!compareStructural(this.known.get(poll.id), poll)) this.known.set(poll.id, poll);
  }

  private trim(justArrived: string[]): void {
    if (this.known.size <= MAX_POLLS) return;
    const kept = new Set([...justArrived, ...this.pendingVotes.keys(), ...this.keepers.flatMap(ids => [...ids()])]);
    const spare = [...this.known.keys()].filter(id => !kept.has(id));
    for (const id of spare.slice(0, this.known.size - MAX_POLLS)) this.known.delete(id);
  }
}

export const polls = new Polls();
