import { type JobHelpers, Logger, run, type Runner } from 'graphile-worker';

import type { Services } from '../Services';
import { addJob, jobKey } from './addJob';
import type { Job, Subject } from './Job';

const CONCURRENCY = 6;
const SWEEP_MS = 60_000;
const BUSY_WAIT_MS = 500;

/** Runs background jobs from a queue in PostgreSQL that all server processes share. */
export class JobRunner {
  private readonly stopping = new AbortController();
  private runner?: Runner;
  private timer?: NodeJS.Timeout;
  private sweeping?: Promise<unknown>;

  constructor(
    private readonly services: Services,
    private readonly jobs: Record<string, Job>,
  ) {}

  async start(): Promise<void> {
    const { database, log } = this.services;
    this.runner = await run({
      connectionString: database.url,
      concurrency: CONCURRENCY,
      maxPoolSize: CONCURRENCY + 2,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new Logger(() => (level, message) => {
        if (level === 'error') log.warn(message);
      }),
      taskList: Object.fromEntries(
        Object.entries(this.jobs).map(([name, job]) => [
          name,
          (subject: unknown, helpers: JobHelpers) =>
            this.runAlone(name, job, subject as Subject, helpers),
        ]),
      ),
    });
    this.runner.promise.catch(err => log.error({ err }, 'jobs stopped'));
    this.timer = setInterval(() => this.sweep(), SWEEP_MS);
    this.sweep();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.allSettled([this.sweeping, this.runner?.stop()]);
  }

  /** The queue keeps a crashed server's jobs locked for hours, so what is due is added afresh. */
  private sweep(): void {
    const { database, log } = this.services;
    this.sweeping = Promise.all(
      Object.entries(this.jobs).map(async ([name, job]) => {
        for (const { companyId, id } of await job.findDue(this.services)) {
          await addJob(name, companyId, id).execute(database.sql);
        }
      }),
    ).catch(err => log.error({ err }, 'looking for due jobs failed'));
  }

  /** Unlike the queue's own locks, an advisory lock ends with the process that holds it. */
  private async runAlone(
    name: string,
    job: Job,
    subject: Subject,
    helpers: JobHelpers,
  ): Promise<void> {
    const key = jobKey(name, subject.id);
    const hasRun = await helpers.withPgClient(async client => {
      const lock = (action: string) =>
        client.query<{ done: boolean }>(
          `select ${action}(hashtextextended($1, 0)) as done`,
          [key],
        );
      if (!(await lock('pg_try_advisory_lock')).rows[0]?.done) return false;
      try {
        await job.run(this.services, subject, this.stopping.signal);
      } finally {
        await lock('pg_advisory_unlock');
      }
      return true;
    });
    if (hasRun) return;
    const runAt = new Date(Date.now() + BUSY_WAIT_MS);
    await helpers.addJob(name, subject, { jobKey: key, runAt });
  }
}
