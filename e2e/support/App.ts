import { expect, type Locator, type Page } from '@playwright/test';
import type { Choice } from '../../domain/poll';
import type { Poll } from '../../domain/wire/polls';
import type { People } from './People';

/** The app in one person's browser. Its locators see only the screen that is on top. */
export class App {
  constructor(
    readonly page: Page,
    private readonly people: People,
  ) {}

  button(name: string | RegExp): Locator {
    return this.onTop(this.page.getByRole('button', { name, exact: true }));
  }

  heading(name: string | RegExp): Locator {
    return this.onTop(this.page.getByRole('heading', { name, exact: true }));
  }

  /** A segment or a chip. */
  radio(name: string): Locator {
    return this.onTop(this.page.getByRole('radio', { name, exact: true }));
  }

  field(name: string): Locator {
    return this.onTop(this.page.getByRole('textbox', { name, exact: true }));
  }

  text(words: string | RegExp): Locator {
    return this.onTop(this.page.getByText(words, { exact: true }));
  }

  card({ id }: Pick<Poll, 'id'>): Locator {
    return this.onTop(this.page.getByTestId(`poll-${id}`));
  }

  /** An option on a card, or with no poll given, on Poll Detail. */
  option(choice: Choice, poll?: Pick<Poll, 'id'>): Locator {
    const name = new RegExp(`^(Vote )?${choice}: `);
    return poll ? this.card(poll).getByRole('button', { name }) : this.button(name);
  }

  get toast(): Locator {
    return this.page.getByRole('status');
  }

  get totalVotes(): Locator {
    return this.onTop(this.page.getByTestId('total-votes'));
  }

  async goTo(tab: 'Home' | 'Quick Pick' | 'Create' | 'Profile'): Promise<void> {
    await this.page.getByRole('tab', { name: tab }).tap();
  }

  async openCard(poll: Pick<Poll, 'id'>): Promise<void> {
    await this.card(poll)
      .getByRole('button', { name: /^Open poll/ })
      .tap();
    await expect(this.totalVotes).toBeVisible();
  }

  async signInAs(name: string): Promise<void> {
    this.people.enrol(name);
    await this.button('Sign in with Apple').tap();
    await this.field('Test account').fill(name);
    await this.button('Continue').tap();
  }

  async finishSetup(handle: string): Promise<void> {
    await this.field('Handle').fill(handle);
    await this.button('Save').tap();
  }

  /** Taps a button that opens the photo menu, and picks this file from the library. */
  async pickPhoto(opener: string, buffer: Buffer, name = 'photo.jpg'): Promise<void> {
    await this.button(opener).tap();
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Choose from library').tap();
    await (await chooser).setFiles({ name, mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg', buffer });
  }

  /** Such requests wait until the returned function is called, and then reach the server. */
  async hold(url: string): Promise<() => void> {
    let letThrough = (): void => {};
    const held = new Promise<void>(resolve => (letThrough = resolve));
    await this.page.route(url, route => held.then(() => route.continue()));
    return letThrough;
  }

  /** The next such request is never answered. Resolves once `send` has led to it, so that no later one is caught. */
  async stall(url: string, send: () => Promise<void>): Promise<void> {
    let onCaught = (): void => {};
    const caught = new Promise<void>(resolve => (onCaught = resolve));
    await this.page.route(url, () => onCaught(), { times: 1 });
    await send();
    await caught;
  }

  private onTop(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([data-covered] *)'));
  }
}
