import type { Page } from '@playwright/test';

/** Stands in for the system's share sheet. `links` fills with what was shared. */
export function shareSheet(): { links: string[]; install(page: Page): Promise<unknown> } {
  const links: string[] = [];
  return {
    links,
    async install(page) {
      await page.exposeFunction('recordShare', (url: string) => links.push(url));
      await page.addInitScript('navigator.share = ({ url }) => recordShare(url)');
    },
  };
}

/** Counts every touch that the page gets, across page loads, but those on the sheet that stands in for Apple's. */
export function tapCounter(): { taps: number; install(page: Page): Promise<unknown> } {
  const counter = {
    taps: 0,
    async install(page: Page) {
      await page.exposeFunction('recordTap', () => counter.taps++);
      await page.addInitScript(`addEventListener('pointerdown', () => {
        if (!document.querySelector('input[aria-label="Test account"]')) recordTap();
      }, true)`);
    },
  };
  return counter;
}
