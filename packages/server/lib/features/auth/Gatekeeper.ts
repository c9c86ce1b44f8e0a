import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Account } from '@unbolt/data/auth/schema';
import type { Membership } from '@unbolt/data/companies/schema';
import { refuse } from '@unbolt/data/Problem';

import type { Clock } from '../../Clock';
import type { Notifications } from '../../database/Notifications';
import type { Sql } from '../../database/statements';
import type { TokenClaims, TokenSigner } from './TokenSigner';
import { loadAccount } from './users';

export interface Caller extends Account {
  claims: TokenClaims;
}

export const concerns = ({ user, memberships }: Account, id: string) =>
  user.id === id || memberships.some(member => member.companyId === id);

/**
 * Says who holds an access token or a grant. Answers are remembered only while
 * PostgreSQL can tell this process that a session, a member or a company has changed.
 */
export class Gatekeeper {
  private readonly callers = new LRUCache<string, Caller>({ max: 10_000 });
  private readonly users = new LRUCache<string, Account>({ max: 10_000 });
  private forgettings = 0;

  constructor(
    private readonly database: Sql,
    private readonly signer: TokenSigner,
    private readonly clock: Clock,
    private readonly notifications: Notifications,
  ) {
    notifications.on('access', id => this.forget(id));
    notifications.on('gap', () => this.forget());
  }

  async identify(token: string): Promise<Caller> {
    const known = this.callers.get(token);
    const claims = known?.claims ?? this.signer.read('access', token);
    if (!claims || claims.expiresAt <= this.clock.now().getTime()) {
      refuse('session_expired');
    }
    return known ?? this.remember(this.callers, token, this.load(claims));
  }

  async memberFor({
    userId,
    companyId,
  }: Pick<Membership, 'userId' | 'companyId'>) {
    const { users, database } = this;
    const { memberships } =
      users.get(userId) ??
      (await this.remember(users, userId, loadAccount(database, userId)));
    return memberships.find(member => member.companyId === companyId);
  }

  /** Reads the session afresh, and notes that its newest tokens reached the device. */
  async load(claims: TokenClaims): Promise<Caller> {
    const session = await this.database
      .updateTable('sessions')
      .set({
        receivedGeneration: sql`greatest("receivedGeneration", ${claims.generation})`,
      })
      .where('id', '=', claims.sessionId)
      .returning('userId')
      .executeTakeFirst();
    if (!session) refuse('session_expired');
    return { ...(await loadAccount(this.database, session.userId)), claims };
  }

  /** Forgets what is known of a user or of a company's members, or of everyone. */
  forget(userOrCompanyId?: string): void {
    this.forgettings++;
    for (const answers of [this.callers, this.users]) {
      for (const [key, account] of [...answers]) {
        if (!userOrCompanyId || concerns(account, userOrCompanyId)) {
          answers.delete(key);
        }
      }
    }
  }

  /** An answer that a change overtook is good for this request only. */
  private async remember<Answer extends Account>(
    answers: LRUCache<string, Answer>,
    key: string,
    loading: Promise<Answer>,
  ): Promise<Answer> {
    const { forgettings } = this;
    const answer = await loading;
    if (this.notifications.isListening && forgettings === this.forgettings) {
      answers.set(key, answer);
    }
    return answer;
  }
}
