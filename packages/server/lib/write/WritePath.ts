import { hash } from 'node:crypto';

import { admit } from '@unbolt/data/admit';
import type { RouteName, SharedCommandName } from '@unbolt/data/api';
import {
  type Outcome,
  outcomeOf,
  outcomeOfWork,
  perform,
} from '@unbolt/data/commands';
import { serverActor } from '@unbolt/data/companies/membership';
import { Problem, refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { type Actor, Work } from '@unbolt/data/records/Work';

import type { Clock } from '../Clock';
import type { Database } from '../database/connect';
import { brokenUnique, isDeadlock } from '../database/errors';
import type { Statement } from '../database/statements';
import type { Transaction } from '../database/transaction';
import { CompanyData } from '../records/CompanyData';
import { writeJournal } from './journal';
import { PostgresStorage } from './PostgresStorage';

const MAX_ATTEMPTS = 8;
const OUTCOME_KEY = 'outcome_key';

const KEEP = `
  insert into outcomes ("companyId", "userId", key, fingerprint, status, body, at)
  values ($1, $2, $3, $4, $5, $6, $7)`;
const KEEP_IF_FIRST = `${KEEP} on conflict do nothing`;

/** It may run more than once, and only its last run is kept. */
export type Write<Result> = (
  work: Work,
  transaction: Transaction,
) => Promise<Result>;

interface AdmittedRequest {
  name: RouteName;
  input: unknown;
  key?: string;
}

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
    name: SharedCommandName,
    sent: object,
    key?: string,
  ): Promise<Outcome> {
    const input = admit(actor, name, sent);
    return this.commit(actor, { name, input, key }, work =>
      perform(work, name, input),
    );
  }

  /** The write of a request that has been admitted. */
  async commit(
    actor: Actor,
    { name, input, key = newId() }: AdmittedRequest,
    write: Write<unknown>,
  ): Promise<Outcome> {
    const { companyId, userId } = actor;
    const fingerprint = hash('sha1', name + JSON.stringify(input), 'base64');
    const claim = { companyId, userId, key, fingerprint };
    try {
      return await this.transact(actor, async (work, transaction) => {
        const outcome = outcomeOfWork(work, await write(work, transaction));
        transaction.send(this.keep(KEEP, claim, outcome));
        return outcome;
      });
    } catch (error) {
      if (error instanceof Problem) return this.keepRefusal(claim, error);
      if (brokenUnique(error) === OUTCOME_KEY) return this.replay(claim);
      throw error;
    }
  }

  /**
   * A write that no member's request asked for: a job's, a buyer's or a
   * provider's. It has no key, so it must itself be safe to repeat.
   */
  async transact<Result>(actor: Actor, write: Write<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.database.transaction(async transaction => {
          const storage = new PostgresStorage(transaction, actor.companyId);
          const work = new Work(storage, actor, this.clock.now());
          const result = await write(work, transaction);
          writeJournal(transaction, work);
          return result;
        });
      } catch (error) {
        const constraint = brokenUnique(error);
        if (constraint === OUTCOME_KEY) throw error;
        // It lost a race. Run again, it sees the winner and can say what is in the way.
        const lostRace = constraint !== undefined || isDeadlock(error);
        if (lostRace && attempt < MAX_ATTEMPTS) continue;
        // An id that still collides though it cannot be seen is another company's.
        if (constraint?.endsWith('_pkey')) refuse('not_found');
        throw error;
      }
    }
  }

  /** As `transact`, in nobody's name. */
  async transactFor<Result>(companyId: string, write: Write<Result>) {
    const data = new CompanyData(this.database.sql, companyId);
    return this.transact(
      serverActor(await data.get('company', companyId)),
      write,
    );
  }

  private keep(
    sql: string,
    { companyId, userId, key, fingerprint }: Claim,
    { status, body }: Outcome,
  ): Statement {
    const json = JSON.stringify(body);
    const at = this.clock.now().toISOString();
    return {
      sql,
      parameters: [companyId, userId, key, fingerprint, status, json, at],
    };
  }

  /** A refusal is final for its key too: a late duplicate cannot succeed after it. */
  private async keepRefusal(claim: Claim, problem: Problem): Promise<Outcome> {
    await this.database.transaction(async transaction =>
      transaction.send(this.keep(KEEP_IF_FIRST, claim, outcomeOf(problem))),
    );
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
