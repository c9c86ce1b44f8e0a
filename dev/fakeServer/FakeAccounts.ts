import type { ParsedInput } from '@unbolt/data/api';
import type { Tokens, User } from '@unbolt/data/auth/schema';
import { refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';

export const FAKE_PASSWORD = 'a fake password';

interface Session {
  user: User;
  tokens: string[];
  refreshTokens: string[];
}

/** Users and their sessions. Phone spellings, throttling and theft are the real server's. */
export class FakeAccounts {
  private readonly users = new Map<string, User>();
  private sessions: Session[] = [];
  /** Stands in for one browser's cookie jar. */
  private cookie = '';

  /** The user with this email, made if there is none. */
  userFor(email: string, name: string): User {
    const user = this.users.get(email) ?? {
      id: newId(),
      name,
      email,
      phone: null,
    };
    this.users.set(email, user);
    return user;
  }

  signIn({ login, password, useCookie = false }: ParsedInput<'signIn'>) {
    const user = this.users.get(login.toLowerCase());
    if (!user || password !== FAKE_PASSWORD) refuse('wrong_credentials');
    const session = { user, tokens: [], refreshTokens: [] };
    this.sessions.push(session);
    return this.issue(session, useCookie);
  }

  refresh({ refreshToken }: ParsedInput<'refresh'>) {
    const session = this.sessionOf(refreshToken) ?? refuse('session_expired');
    return this.issue(session, refreshToken === undefined);
  }

  signOut({ refreshToken }: ParsedInput<'signOut'>) {
    const ended = this.sessionOf(refreshToken);
    this.sessions = this.sessions.filter(session => session !== ended);
    return {};
  }

  identify(token: string): User {
    const session = this.sessions.find(({ tokens }) => tokens.includes(token));
    return session?.user ?? refuse('session_expired');
  }

  /** As after a quarter of an hour: each client must refresh. */
  expireTokens(): void {
    for (const session of this.sessions) session.tokens = [];
  }

  /** As after months away: each client must sign in again. */
  expireSessions(): void {
    this.sessions = [];
  }

  private sessionOf(refreshToken = this.cookie) {
    return this.sessions.find(({ refreshTokens }) =>
      refreshTokens.includes(refreshToken),
    );
  }

  private issue(session: Session, asCookie: boolean): Tokens {
    const [token, refreshToken] = [newId(), newId()];
    session.tokens.push(token);
    session.refreshTokens.push(refreshToken);
    if (!asCookie) return { token, refreshToken };
    this.cookie = refreshToken;
    return { token };
  }
}
