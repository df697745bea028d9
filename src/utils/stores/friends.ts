import { observable, runInAction } from 'mobx';
import type { Person } from '../../../domain/wire/friends';
import { api } from '../api/client';
import { attempt } from './notices';
import { polls } from './polls';
import { pushes } from './pushes';
import { Remote } from './Remote';
import { session } from './session';

export type Relation = { kind: 'none' | 'friend' } | { kind: 'incoming' | 'outgoing'; requestId: string };

class Friends {
  readonly circle = new Remote(() => api('GET /friends', { query: {} }));
  private readonly busy = observable.set<string>();

  relationTo({ id }: Person): Relation {
    const circle = this.circle.value;
    if (circle?.friends.some(friend => friend.id === id)) return { kind: 'friend' };
    for (const kind of ['incoming', 'outgoing'] as const) {
      const request = circle?.[kind].find(({ user }) => user.id === id);
      if (request) return { kind, requestId: request.id };
    }
    return { kind: 'none' };
  }

  isBusy({ id }: Person): boolean {
    return this.busy.has(id);
  }

  /** The profile holds the counts behind the badge and Home's default feed. */
  reload = async (): Promise<void> => {
    await Promise.all([this.circle.load(), session.refresh()]);
  };

  async request(person: Person): Promise<void> {
    const sent = await this.change(person, () => api('POST /friend-requests', { body: { userId: person.id } }));
    if (sent) void pushes.offer();
  }

  async accept(person: Person, id: string): Promise<void> {
    const accepted = await this.change(person, () => api('POST /friend-requests/:id/accept', { params: { id } }));
    if (accepted) void pushes.offer();
  }

  async decline(person: Person, id: string): Promise<void> {
    await this.change(person, () => api('POST /friend-requests/:id/decline', { params: { id } }));
  }

  async cancel(person: Person, id: string): Promise<void> {
    await this.change(person, () => api('DELETE /friend-requests/:id', { params: { id } }));
  }

  /** Rejects with the server's reason, for the sheet that asked to show. */
  async remove({ id, handle }: Person): Promise<void> {
    await api('DELETE /friends/:id', { params: { id } });
    polls.forgetFriendsOnlyBy(handle);
    await this.reload();
  }

  reset(): void {
    this.circle.reset();
    this.busy.clear();
  }

  /** Reloads after a refusal too: it usually means that the other person acted first. */
  private async change({ id }: Person, action: () => Promise<unknown>): Promise<boolean> {
    if (this.busy.has(id)) return false;
    runInAction(() => this.busy.add(id));
    const worked = await attempt(action);
    await this.reload();
    runInAction(() => this.busy.delete(id));
    return worked;
  }
}

export const friends = new Friends();
