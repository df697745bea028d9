export interface Session {
  userId: string;
  sessionToken: string;
}

export interface SessionVault {
  /** Null when nobody is signed in, or the stored sign-in cannot be read any more. */
  read(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
  /** The tokens of sign-ins that this device has left, until the server has heard of it. */
  readSignOuts(): Promise<string[]>;
  saveSignOuts(tokens: string[]): Promise<void>;
}
