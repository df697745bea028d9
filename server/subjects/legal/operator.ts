import { html } from 'ghtml';

export interface Operator {
  name: string;
  email: string;
}

export function mailLink({ email }: Operator): string {
  return html`<a href="mailto:${email}">${email}</a>`;
}
