import { html } from 'ghtml';
import { PICKLE_SVG } from './artwork';
import type { Page } from './page';

const STYLES = `
main { display: grid; align-content: center; text-align: center; }
main svg { width: 120px; margin: 0 auto 12px; }`;

/** For someone who opened an address in a browser, where an error's JSON would mean nothing. */
export function refusalPage(sentence: string, isPassing: boolean): Page {
  const title = isPassing ? 'Just a moment' : "That didn't work";
  // An empty address is this page's own.
  const [href, label] = isPassing ? ['', 'Try again'] : ['/app/', 'Open Quick Poll'];
  return {
    title,
    head: `<style>${STYLES}</style>`,
    body: html`!${PICKLE_SVG}
      <h1>${title}</h1>
      <p>${sentence}</p>
      <a class="button" href="${href}">${label}</a>`,
  };
}
