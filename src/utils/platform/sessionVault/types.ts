export interface Session {
  userId: string;
  sessionToken: string;
}

export interface SessionVault {
  /** Null when nobody is signed in, or the stored sign-in cannot be read any more. */
  read(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}
