import type { Choice, Via } from '../../domain/poll';
import type { NewPoll, Option, Poll } from '../../domain/wire/polls';
import type { Answer, RouteName } from '../../domain/wire/routes';
import { drawPhoto } from './photos';
import { request, type Parts } from './request';

export const text = (words: string): Option => ({ kind: 'text', text: words });

/** Someone with an account, acting through the API. */
export class Person {
  id = '';
  token = '';
  readonly handle: string;

  constructor(
    private readonly origin: string,
    readonly name: string,
  ) {
    this.handle = name.toLowerCase().padEnd(3, '_');
  }

  api<R extends RouteName>(route: R, parts: Parts = {}): Promise<Answer<R>> {
    return request(this.origin, route, { ...parts, token: this.token });
  }

  /** Signs in to the account that the app's "Test account" field reaches by this name. */
  async signIn(): Promise<void> {
    const sub = this.name.toLowerCase();
    const { nonce } = await request(this.origin, 'POST /auth/nonce');
    const body = { sub, nonce, email: `${sub}@example.com` };
    const apple = await request(this.origin, 'POST /local/apple-token', { body });
    const signedIn = await request(this.origin, 'POST /auth/apple', { body: { ...apple, nonce } });
    this.id = signedIn.userId;
    this.token = signedIn.sessionToken;
  }

  /** By default, Tacos or Ramen: public, for an hour. */
  post(poll: Partial<NewPoll> = {}): Promise<Poll> {
    const defaults = { optionA: text('Tacos'), optionB: text('Ramen'), audience: 'public', category: 'Food' };
    return this.api('POST /polls', { body: { ...defaults, durationMinutes: 60, ...poll } });
  }

  async upload(sky?: string): Promise<Option & { kind: 'photo' }> {
    return { kind: 'photo', ...(await this.api('POST /media', { body: await drawPhoto(sky) })) };
  }

  /** A photo of this many pixels. */
  async uploadShaped(width: number, height: number, caption?: string): Promise<Option & { kind: 'photo' }> {
    const { photoPath } = await this.api('POST /media', { body: await drawPhoto(undefined, 'jpeg', width, height) });
    return { kind: 'photo', photoPath, caption };
  }

  async vote({ id }: Pick<Poll, 'id'>, choice: Choice, via: Via = 'feed'): Promise<void> {
    await this.api('POST /polls/:id/votes', { params: { id }, body: { choice, via } });
  }

  read({ id }: Pick<Poll, 'id'>): Promise<Poll> {
    return this.api('GET /polls/:id', { params: { id } });
  }

  async befriend(other: Person): Promise<void> {
    const { id } = await this.api('POST /friend-requests', { body: { userId: other.id } });
    await other.api('POST /friend-requests/:id/accept', { params: { id } });
  }

  /** For 30 days. */
  async subscribe(): Promise<void> {
    const body = { userId: this.id, platform: 'ios' };
    const { receipt } = await request(this.origin, 'POST /local/purchase', { body });
    await this.api('POST /subscription/verify', { body: { platform: 'ios', receipt } });
  }

  /** Returns the token that this person's pushes go to. */
  async registerForPushes(): Promise<string> {
    const token = `device-${this.id}`;
    await this.api('PUT /me/push-token', { body: { token } });
    return token;
  }
}
