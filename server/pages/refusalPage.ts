import { html } from 'ghtml';
import type { Page } from './page';

/** For someone who opened an address in a browser, where an error's JSON would mean nothing. */
export function refusalPage(sentence: string, isPassing: boolean): Page {
  const title = isPassing ? 'Just a moment' : "That didn't work";
  return {
    title,
    body: html`<h1>${title}</h1>
      <p>${sentence}</p>
      <p>!${isPassing ? html`<a href="">Try again</a>` : html`<a href="/app/">Open Quick Poll</a>`}</p>`,
  };
}
