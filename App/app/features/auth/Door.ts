export interface Credentials {
  login: string;
  password: string;
  /** Where to start, for a member of several companies. */
  companyId?: string;
}

export type SignIn = (serverUrl: string, who: Credentials) => Promise<void>;

/** What the screen of a one-time link gets. */
export interface Door {
  serverUrl: string;
  secret: string;
  signIn: SignIn;
  /** Gives the link up. */
  leave(): void;
}
