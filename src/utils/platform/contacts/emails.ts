export type ContactsResult =
  | {
      kind: 'granted';
      /** Distinct and in lower case. There may be more than one look-up takes. */
      emails: string[];
    }
  | { kind: 'denied' }
  | { kind: 'failed' };

/** Asks for permission if need be. Nothing but e-mail addresses leaves the adapter. */
export type ReadContactEmails = () => Promise<ContactsResult>;

const MAX_LENGTH = 320;

/** Address books hold anything in an e-mail field, and one over-long entry would fail the whole look-up. */
export function distinctEmails(entries: string[]): string[] {
  const emails = entries.map(entry => entry.trim().toLowerCase());
  return [...new Set(emails.filter(email => email.includes('@') && email.length <= MAX_LENGTH))];
}
