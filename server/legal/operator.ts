import { html } from 'ghtml';
import type { Settings } from '../settings';

export type Operator = Settings['operator'];

export function mailLink({ email }: Operator): string {
  return html`<a href="mailto:${email}">${email}</a>`;
}
