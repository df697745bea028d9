import { html } from 'ghtml';
import type { Page } from './page';

export const MISSING_PAGE: Page = {
  title: 'Nothing here',
  body: html`<h1>Nothing here</h1>
    <p>That address leads nowhere. Check it, or <a href="/app/">open Quick Poll</a>.</p>`,
};
