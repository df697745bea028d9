import type { Choice } from '../../domain/poll';
import type { ProfileChange } from '../../domain/wire/accounts';
import type { Poll } from '../../domain/wire/polls';
import { Person } from './Person';
import { request } from './request';

/** The accounts of one test. Deleting them afterwards leaves the next test empty feeds and free handles. */
export class People {
  private readonly names = new Set<string>();

  constructor(private readonly origin: string) {}

  /** A member whose handle is their name in lower case. */
  async add(name: string, profile: ProfileChange = {}): Promise<Person> {
    const person = await this.signIn(name);
    await person.api('PATCH /me', { body: { displayName: name, handle: person.handle, ...profile } });
    return person;
  }

  /** Signs in without finishing setup, or to an account that was made on screen. */
  async signIn(name: string): Promise<Person> {
    this.enrol(name);
    const person = new Person(this.origin, name);
    await person.signIn();
    return person;
  }

  /** Adds one new voter for each choice. */
  async voteOn(poll: Poll, choices: string): Promise<void> {
    for (const choice of choices) await (await this.add(`Voter${this.names.size}`)).vote(poll, choice as Choice);
  }

  enrol(name: string): void {
    this.names.add(name);
  }

  async deleteAll(): Promise<void> {
    let mayHaveLeft = false;
    for (const name of this.names) {
      const person = await this.signIn(name);
      mayHaveLeft ||= (await person.api('GET /me')).handle === null;
      // An account's last three handles stay held, so these push out the ones that the next test will want.
      for (let renames = 0; renames < 4; renames++) {
        const { handle } = await person.api('GET /me/free-handle', { query: { name: 'Gone' } });
        await person.api('PATCH /me', { body: { displayName: 'Gone', handle } });
      }
      await person.api('DELETE /me');
    }
    // The handle of an account that the test itself deleted is free only after 30 days.
    if (mayHaveLeft) await request(this.origin, 'POST /local/clock', { body: { advanceSeconds: 30 * 86_400 } });
  }
}
