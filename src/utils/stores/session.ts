import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Me, ProfileChange } from '../../../domain/wire/accounts';
import type { VoteReceipt } from '../../../domain/wire/polls';
import { api, credentials } from '../api/client';
import { isTransient } from '../api/errors';
import { uploadPhoto } from '../api/uploadPhoto';
import { reportError } from '../platform/errorReports';
import { photos } from '../platform/photos';
import type { PickedPhoto } from '../platform/photos/types';
import { sessionVault } from '../platform/sessionVault';

export type SessionStatus = 'starting' | 'signedOut' | 'setup' | 'ready';

/** Who is signed in. `startApp` wipes everything else when that changes. */
class Session {
  token: string | null = null;
  me: Me | null = null;
  /** The name that Apple gave, for Profile Setup. */
  suggestedName = '';
  /** The server ended the last sign-in, and not the user. */
  expired = false;
  private started = false;
  private deleting = false;
  private writes = 0;

  constructor() {
    makeAutoObservable(this, { me: observableRef }, { autoBind: true });
    credentials.onRefused = () => this.end(!this.deleting);
  }

  get status(): SessionStatus {
    if (!this.me) return this.started ? 'signedOut' : 'starting';
    return this.me.handle === null ? 'setup' : 'ready';
  }

  get isPro(): boolean {
    return this.me?.isPro ?? false;
  }

  /** With the profile that the device remembers, the app opens without waiting for the network. */
  begin(token: string | null, me: Me | null, suggestedName = ''): void {
    this.token = credentials.token = me && token;
    this.me = me;
    this.suggestedName = suggestedName;
    this.started = true;
    this.expired = this.deleting = false;
  }

  /** A failure changes nothing: the copy in hand stays until the next refresh. */
  async refresh(): Promise<void> {
    if (!this.token) return;
    const { writes } = this;
    const me = await api('GET /me').catch(() => null);
    if (me && writes === this.writes) runInAction(() => this.adopt(me));
  }

  async update(change: ProfileChange): Promise<void> {
    this.acceptWrite(await api('PATCH /me', { body: change }));
  }

  /** `photo` is a new photo, null to remove the present one, or undefined to keep it. */
  async saveProfile(
    change: ProfileChange,
    photo?: PickedPhoto | null,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const photoPath = photo && (await uploadPhoto(photo, onProgress));
    await this.update({ ...change, photoPath });
    if (photo) void photos.discard(photo);
  }

  /** Takes the profile that a write answered with. Reads that were already under way are older. */
  acceptWrite(me: Me): void {
    this.writes++;
    this.adopt(me);
  }

  countVote({ votesCast, title, quickPickVotes }: VoteReceipt): void {
    const { me } = this;
    if (!me) return;
    const held = me.quota.quickPickVotes;
    const isLatest = votesCast >= me.votesCast;
    const isLower = (quickPickVotes?.remaining ?? Infinity) < (held.remaining ?? 0);
    const quota = quickPickVotes && (isLatest || isLower) ? { ...me.quota, quickPickVotes } : me.quota;
    this.me = isLatest ? { ...me, votesCast, title, quota } : { ...me, quota };
  }

  /** Works offline too: the device forgets the sign-in whether or not the server hears of it. */
  signOut(): void {
    api('POST /auth/sign-out').catch(() => {});
    this.end(false);
  }

  async deleteAccount(): Promise<void> {
    this.deleting = true;
    try {
      await api('DELETE /me');
      this.end(false);
    } catch (error) {
      // With no verdict the account may be gone, and a 401 that follows must still wipe the device.
      runInAction(() => (this.deleting = isTransient(error)));
      throw error;
    }
  }

  private end(expired: boolean): void {
    this.begin(null, null);
    this.expired = expired;
    sessionVault.clear().catch(reportError);
  }

  /** A profile read before the latest vote must not give that vote's quota back. */
  private adopt(me: Me): void {
    const held = this.me;
    if (!held || me.votesCast >= held.votesCast) {
      this.me = me;
      return;
    }
    const quota = me.isPro === held.isPro ? { ...me.quota, quickPickVotes: held.quota.quickPickVotes } : me.quota;
    this.me = { ...me, votesCast: held.votesCast, title: held.title, quota };
  }
}

export const session = new Session();
