import { distinctEmails, type ReadContactEmails } from './emails';

interface ContactPicker {
  select(properties: ['email'], options: { multiple: true }): Promise<{ email?: string[] }[]>;
}

export const readContactEmails: ReadContactEmails = async () => {
  // Only Chrome on Android has the Contact Picker API.
  const { contacts } = navigator as { contacts?: ContactPicker };
  const chosen = await contacts?.select(['email'], { multiple: true }).catch(() => undefined);
  if (!chosen) return { kind: 'denied' };
  return { kind: 'granted', emails: distinctEmails(chosen.flatMap(({ email }) => email ?? [])) };
};
