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
