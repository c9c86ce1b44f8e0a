import { hash } from 'node:crypto';

import { admit } from '@unbolt/data/admit';
import type { CommandName, UploadName } from '@unbolt/data/api';
import { type Outcome, outcomeOf, perform } from '@unbolt/data/commands';
import { uploadCommands } from '@unbolt/data/photos/commands';
import type { Dimensions } from '@unbolt/data/photos/schema';
import { Problem, refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { type Actor, Work } from '@unbolt/data/records/Work';

import type { Clock } from '../Clock';
import type { Database } from '../database/connect';
import { brokenUnique, isDeadlock } from '../database/errors';
import type { Sql } from '../database/statements';
import { writeJournal } from './journal';
import { PostgresStorage } from './PostgresStorage';

const MAX_ATTEMPTS = 8;

interface Claim {
  companyId: string;
  userId: string;
  key: string;
  fingerprint: string;
}

/**
 * Every command runs here: rights, validation, one transaction, history, the
 * change feed, and its outcome stored under its idempotency key.
 *
 * The key is not looked up first. A repeat runs, collides with the stored
 * outcome and rolls back, so only repeats pay for idempotency.
 */
export class WritePath {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async run(
    actor: Actor,
    name: CommandName,
    sent: object,
    key = newId(),
  ): Promise<Outcome> {
    const input = admit(actor, name, sent);
    return this.commit(actor, name + JSON.stringify(input), key, work =>
      perform(work, name, input),
    );
  }

  /** The write of an upload, whose file is stored already. */
  async addPhoto(
    actor: Actor,
    name: UploadName,
    sent: object,
    size: Dimensions,
    key = newId(),
  ): Promise<Outcome> {
    const input = admit(actor, name, sent);
    return this.commit(
      actor,
      name + JSON.stringify(input),
      key,
      async work => ({
        status: 200,
        body: await uploadCommands[name](work, input, size),
      }),
    );
  }

  private async commit(
    actor: Actor,
    request: string,
    key: string,
    command: (work: Work) => Promise<Outcome>,
  ): Promise<Outcome> {
    const { companyId, userId } = actor;
    const fingerprint = hash('sha1', request, 'base64');
    const claim = { companyId, userId, key, fingerprint };

    for (let attempt = 1; ; attempt++) {
      try {
        return await this.database.transaction(async transaction => {
          const storage = new PostgresStorage(transaction, companyId);
          const work = new Work(storage, actor, this.clock.now());
          const outcome = await command(work);
          transaction.send(this.keep(transaction.sql, claim, outcome));
          writeJournal(transaction, work);
          return outcome;
        });
      } catch (error) {
        if (error instanceof Problem) return this.keepRefusal(claim, error);
        const constraint = brokenUnique(error);
        if (constraint === 'outcome_key') return this.replay(claim);
        // It lost a race. Run again, it sees the winner and can say what is in the way.
        const lostRace = constraint !== undefined || isDeadlock(error);
        if (lostRace && attempt < MAX_ATTEMPTS) continue;
        // An id that still collides though it cannot be seen is another company's.
        if (constraint?.endsWith('_pkey')) refuse('not_found');
        throw error;
      }
    }
  }

  private keep(sql: Sql, claim: Claim, { status, body }: Outcome) {
    const at = this.clock.now().toISOString();
    return sql
      .insertInto('outcomes')
      .values({ ...claim, status, body: JSON.stringify(body), at });
  }

  /** A refusal is final for its key too: a late duplicate cannot succeed after it. */
  private async keepRefusal(claim: Claim, problem: Problem): Promise<Outcome> {
    await this.keep(this.database.sql, claim, outcomeOf(problem))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return this.replay(claim);
  }

  private async replay({ fingerprint, ...identity }: Claim): Promise<Outcome> {
    const { status, body, ...stored } = await this.database.sql
      .selectFrom('outcomes')
      .select(['status', 'body', 'fingerprint'])
      .where(where => where.and(identity))
      .executeTakeFirstOrThrow();
    return stored.fingerprint === fingerprint
      ? { status, body }
      : refuse('key_reused');
  }
}
