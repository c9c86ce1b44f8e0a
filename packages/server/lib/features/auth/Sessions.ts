import { randomUUID } from 'node:crypto';

import type { SignedInDevice, Tokens } from '@unbolt/data/auth/schema';
import { DAY_MS } from '@unbolt/data/days';
import { refuse } from '@unbolt/data/Problem';

import type { Clock } from '../../Clock';
import type { Sql } from '../../database/statements';
import type { Tables } from '../../database/tables';
import type { DeviceLabel } from './devices';
import type { Caller } from './Gatekeeper';
import { countAttempt, forgiveAttempt } from './throttle';
import type { TokenSigner } from './TokenSigner';
import { findUser, isRightPassword, lockUser } from './users';

const ACCESS_LIFE_MS = 15 * 60_000;
export const REFRESH_LIFE_MS = 90 * DAY_MS;

/** This soon after it was spent, a token is a slow duplicate and not a theft. */
const DUPLICATE_WINDOW_MS = 2 * 60_000;

const LISTED_DEVICES = 100;

/** One session per signed-in device. Each refresh moves it to its next generation. */
export class Sessions {
  constructor(
    private readonly database: Sql,
    private readonly signer: TokenSigner,
    private readonly clock: Clock,
  ) {}

  /** The user whose password this is. Wrong guesses are throttled. */
  async prove(login: string, password: string, address: string) {
    await countAttempt(this.database, { login, address }, this.clock.now());
    const user = await findUser(this.database, login);
    if (!(await isRightPassword(user, password)) || !user) {
      refuse('wrong_credentials');
    }
    await forgiveAttempt(this.database, { login, address });
    return user;
  }

  async start(user: Tables['users'], device: DeviceLabel) {
    const id = randomUUID();
    const now = this.clock.now().toISOString();
    await this.database
      .insertInto('sessions')
      .values({
        ...device,
        id,
        userId: user.id,
        createdAt: now,
        rotatedAt: now,
      })
      .execute();
    // A change of password that began meanwhile did not see this session to end it.
    const { passwordHash } = await lockUser(this.database, user.id);
    if (passwordHash === user.passwordHash) return this.tokens(id, 1);
    await this.database.deleteFrom('sessions').where('id', '=', id).execute();
    return refuse('wrong_credentials');
  }

  async listOf({ user, claims }: Caller): Promise<SignedInDevice[]> {
    const oldest = new Date(this.clock.now().getTime() - REFRESH_LIFE_MS);
    const devices = await this.database
      .selectFrom('sessions')
      .select(['id', 'deviceName as name', 'isPhone', 'rotatedAt as usedAt'])
      .where('userId', '=', user.id)
      .where('rotatedAt', '>', oldest.toISOString())
      .orderBy('rotatedAt', 'desc')
      .limit(LISTED_DEVICES)
      .execute();
    return devices.map(device => ({
      ...device,
      isCurrent: device.id === claims.sessionId,
    }));
  }

  async endOthers({ user, claims }: Caller, onlyId?: string): Promise<void> {
    const others = this.database
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('id', '<>', claims.sessionId);
    await (onlyId ? others.where('id', '=', onlyId) : others).execute();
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
