import type { Page } from '@playwright/test';
import type { Person } from './Person';

/** Gives the page this person's sign-in on its first load only, so that signing out sticks. */
export async function signInBrowser(page: Page, { id, token }: Person): Promise<void> {
  await page.addInitScript(
    session => {
      if (localStorage.getItem('e2e.signedIn')) return;
      localStorage.setItem('e2e.signedIn', 'yes');
      sessionStorage.setItem('quickpoll.session', session);
    },
    JSON.stringify({ userId: id, sessionToken: token }),
  );
}
