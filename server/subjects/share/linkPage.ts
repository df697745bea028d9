import { html } from 'ghtml';
import { PICKLE_SVG } from '../../pages/artwork';
import type { Page } from '../../pages/page';
import type { Doors } from './doors';
import { PREVIEW } from './previewImage';
import { SHARE_STYLES } from './shareStyles';

/** What a chat app shows in place of the link. */
export interface LinkCard {
  title: string;
  description: string;
  imageUrl: string;
  imageAlt: string;
  url?: string;
}

export const BRAND = html`<p class="brand">!${PICKLE_SVG}Quick Poll</p>`;

export function doorButtons(doors: Doors, action: string): string {
  return html`<a class="button" href="${doors.browser}">${action}</a>
    <a class="button second" href="${doors.app}">Open in the app</a>`;
}

export function linkPage({ title, description, imageUrl, imageAlt, url }: LinkCard, body: string): Page {
  const openGraph = {
    type: 'website',
    site_name: 'Quick Poll',
    title,
    description,
    ...(url && { url }),
    image: imageUrl,
    'image:width': PREVIEW.width,
    'image:height': PREVIEW.height,
    'image:alt': imageAlt,
  };
  // A search engine would keep showing a poll after its author has deleted it.
  const named = { robots: 'noindex', description, 'twitter:card': 'summary_large_image', 'twitter:image': imageUrl };
  const head = [
    ...Object.entries(openGraph).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`),
    ...Object.entries(named).map(([name, value]) => html`<meta name="${name}" content="${value}" />`),
    `<style>${SHARE_STYLES}</style>`,
  ];
  return { title, head: head.join('\n'), body };
}
