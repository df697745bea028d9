import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { App } from './App';
import { LocalServer } from './LocalServer';
import { People } from './People';
import type { Person } from './Person';
import { signInBrowser } from './signInBrowser';

interface Opening extends BrowserContextOptions {
  /** After `/app/`, such as `p/{id}`. */
  path?: string;
  /** Runs before the app loads: the place for routes and init scripts. */
  before?: (page: Page) => Promise<unknown>;
}

/** Opens the app in a browser of its own, signed in as this person or as nobody. */
type OpenApp = (person: Person | null, opening?: Opening) => Promise<App>;

export const test = base.extend<{ people: People; openApp: OpenApp }, { server: LocalServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await LocalServer.create();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async people({ server }, provide) {
    await server.startNewDay();
    const people = new People(server.url);
    await provide(people);
    await server.start();
    await people.deleteAll();
  },

  async openApp({ browser, server, people }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (person, { path = '', before, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error.stack ?? error.message));
      if (person) await signInBrowser(page, person);
      await before?.(page);
      await page.goto(`/app/${path}`);
      return new App(page, people);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
