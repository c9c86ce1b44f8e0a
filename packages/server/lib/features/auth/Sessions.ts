import { randomUUID } from 'node:crypto';

import type { Tokens } from '@unbolt/data/auth/schema';
import { refuse } from '@unbolt/data/Problem';

import type { Clock } from '../../Clock';
import type { Sql } from '../../database/statements';
import { emailKey, isEmail, phoneTail } from './logins';
import { countAttempt, forgiveAttempt } from './throttle';
import type { TokenSigner } from './TokenSigner';
import { findUser, isRightPassword } from './users';

export const ACCESS_LIFE_MS = 15 * 60_000;
export const REFRESH_LIFE_MS = 90 * 24 * 60 * 60_000;

/** This soon after it was spent, a token is a slow duplicate and not a theft. */
const DUPLICATE_WINDOW_MS = 2 * 60_000;

/** One session per signed-in device. Each refresh moves it to its next generation. */
export class Sessions {
  constructor(
    private readonly database: Sql,
    private readonly signer: TokenSigner,
    private readonly clock: Clock,
  ) {}

  async signIn(login: string, password: string, address: string) {
    const account = isEmail(login) ? emailKey(login) : phoneTail(login);
    await countAttempt(this.database, { account, address }, this.clock.now());
    const user = await findUser(this.database, login);
    if (!(await isRightPassword(user, password)) || !user) {
      refuse('wrong_credentials');
    }
    await forgiveAttempt(this.database, { account, address });

    const id = randomUUID();
    const now = this.clock.now().toISOString();
    await this.database
      .insertInto('sessions')
      .values({ id, userId: user.id, createdAt: now, rotatedAt: now })
      .execute();
    return this.tokens(id, 1);
  }

  async refresh(refreshToken: string): Promise<Required<Tokens>> {
    const now = this.clock.now();
    const claims = this.signer.read('refresh', refreshToken);
    if (!claims || claims.expiresAt <= now.getTime()) refuse('session_expired');
    const { sessionId, generation } = claims;
    const next = generation + 1;

    await this.database
      .updateTable('sessions')
      .set({ generation: next, rotatedAt: now.toISOString() })
      .where('id', '=', sessionId)
      .where('generation', '=', generation)
      .execute();
    const session =
      (await this.database
        .selectFrom('sessions')
        .selectAll()
        .where('id', '=', sessionId)
        .executeTakeFirst()) ?? refuse('session_expired');

    // Until the new access token is used the reply may have been lost, so it is given again.
    if (session.generation === next && session.receivedGeneration < next) {
      return this.tokens(sessionId, next);
    }
    const isSlowDuplicate =
      session.generation === next &&
      now.getTime() - Date.parse(session.rotatedAt) <= DUPLICATE_WINDOW_MS;
    if (!isSlowDuplicate) await this.end(refreshToken);
    return refuse('session_expired');
  }

  /** Gives the id of the user whose session ended, if one did. */
  async end(refreshToken: string): Promise<string | undefined> {
    const claims = this.signer.read('refresh', refreshToken);
    if (!claims) return undefined;
    const ended = await this.database
      .deleteFrom('sessions')
      .where('id', '=', claims.sessionId)
      .returning('userId')
      .executeTakeFirst();
    return ended?.userId;
  }

  private tokens(sessionId: string, generation: number): Required<Tokens> {
    const lasting = (lifeMs: number) => ({
      sessionId,
      generation,
      expiresAt: this.clock.now().getTime() + lifeMs,
    });
    return {
      token: this.signer.sign('access', lasting(ACCESS_LIFE_MS)),
      refreshToken: this.signer.sign('refresh', lasting(REFRESH_LIFE_MS)),
    };
  }
}
