import { makeAutoObservable, runInAction } from 'mobx';
import { api } from '../api/client';
import { push } from '../platform/push';
import type { PushPermission } from '../platform/push/types';

class Pushes {
  /** Null until the system has been asked. */
  permission: PushPermission | null = null;
  private registered: string | null = null;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  async checkPermission(): Promise<void> {
    const permission = await push.permission();
    runInAction(() => (this.permission = permission));
  }

  /** Call at a moment that a push would follow from: a friend request, a post, a follow. Asks only once. */
  async offer(): Promise<void> {
    await this.checkPermission();
    if (this.permission !== 'undecided') return;
    const permission = await push.requestPermission();
    runInAction(() => (this.permission = permission));
    await this.register();
  }

  /** Without a token the device simply gets no pushes. A failed call is made again at the next catch-up. */
  async register(refreshed?: string): Promise<void> {
    const token = refreshed ?? (await push.token());
    if (!token || token === this.registered) return;
    await api('PUT /me/push-token', { body: { token } }).then(
      () => runInAction(() => (this.registered = token)),
      () => {},
    );
  }

  /** Deleting the token stops pushes even when the server never heard of the sign-out. */
  reset(): void {
    this.registered = null;
    void push.deleteToken();
  }
}

export const pushes = new Pushes();
