import { setTimeout } from 'node:timers/promises';

import { type JobHelpers, Logger, run, type Runner } from 'graphile-worker';

import { createPool } from '../database/connect';
import type { Services } from '../Services';
import { addJob, jobKey } from './addJob';
import { type Job, type Subject, TryLater } from './Job';
import { JobLocks } from './JobLocks';

const AT_ONCE = 6;
const QUEUE_CONNECTIONS = 3;
const SWEEP_MS = 60_000;
const BUSY_WAIT_MS = 500;
const RESTART_MS = 2000;

/** Each kind of job has workers of its own, so that a slow kind starves no other. */
interface Lane {
  name: string;
  job: Job;
  room: number;
}

/** Runs background jobs from a queue in PostgreSQL that all server processes share. */
export class JobRunner {
  private readonly stopping = new AbortController();
  private readonly lanes: Lane[];
  private readonly workers: number;
  private readonly locks: JobLocks;
  /** The queue's own would stop listening for errors before its connections have closed. */
  private readonly pool;
  private runner?: Runner;
  private timer?: NodeJS.Timeout;
  private working?: Promise<void>;
  private sweeping?: Promise<unknown>;

  constructor(
    private readonly services: Services,
    jobs: Record<string, Job>,
  ) {
    this.lanes = Object.entries(jobs).map(([name, job]) => ({
      name,
      job,
      room: job.atOnce ?? AT_ONCE,
    }));
    this.workers = this.lanes.reduce((sum, { room }) => sum + room, 0);
    this.pool = createPool({
      connectionString: services.database.url,
      max: QUEUE_CONNECTIONS,
    });
    this.locks = new JobLocks(services.database.url);
  }

  start(): void {
    this.working = this.work();
    this.timer = setInterval(() => this.sweep(), SWEEP_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    this.locks.interrupt();
    await Promise.allSettled([
      this.runner?.stop(),
      this.working,
      this.sweeping,
    ]);
  }

  /** If the queue's runner cannot start, or gives up, it is started again. */
  private async work(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      try {
        this.runner = await this.startRunner();
        if (signal.aborted) await this.runner.stop();
        else this.sweep();
        await this.runner.promise;
      } catch (err) {
        this.services.log.warn({ err }, 'jobs are waiting for the database');
      }
      await setTimeout(RESTART_MS, undefined, { signal }).catch(() => {});
    }
    await Promise.all([this.locks.close(), this.pool.end()]);
  }

  private startRunner(): Promise<Runner> {
    const { log } = this.services;
    return run({
      pgPool: this.pool,
      concurrency: this.workers,
      noHandleSignals: true,
      parsedCronItems: [],
      forbiddenFlags: () =>
        this.lanes.flatMap(({ name, room }) => (room > 0 ? [] : name)),
      logger: new Logger(() => (level, message, meta) => {
        // A job's own failure has been logged, without what its message may quote.
        if (level === 'error' && !meta?.job) log.warn(message.split('\n')[0]);
      }),
      taskList: Object.fromEntries(
        this.lanes.map(lane => [
          lane.name,
          (subject: unknown, helpers: JobHelpers) =>
            this.take(lane, subject as Subject, helpers),
        ]),
      ),
    });
  }

  /** The queue keeps a crashed server's jobs locked for hours, so what is due is added afresh. */
  private sweep(): void {
    const { database, log } = this.services;
    this.sweeping = Promise.all(
      this.lanes.map(async ({ name, job }) => {
        for (const { companyId, id } of await job.findDue(this.services)) {
          await addJob(name, companyId, id).execute(database.sql);
        }
      }),
    ).catch(err => log.error({ err }, 'looking for due jobs failed'));
  }

  /** A job that cannot run now, or is cut short, goes back to the queue for any server. */
  private async take(lane: Lane, subject: Subject, helpers: JobHelpers) {
    const { name, job } = lane;
    const key = jobKey(name, subject.id);
    let isDone = false;
    try {
      // Workers that asked at the same moment may have taken more than there is room for.
      if (--lane.room >= 0 && !this.stopping.signal.aborted) {
        await this.locks.runAlone(key, async stopping => {
          await job.run(this.services, subject, stopping).catch(error => {
            if (!stopping.aborted) throw error;
          });
          isDone = !stopping.aborted;
        });
      }
    } catch (err) {
      const { log } = this.services;
      const about = { job: name, ...subject };
      if (err instanceof TryLater) log.info(about, err.message);
      else log.error({ ...about, err }, 'a job failed');
      throw err;
    } finally {
      lane.room++;
    }
    if (isDone) return;
    const runAt = new Date(Date.now() + BUSY_WAIT_MS);
    await helpers.addJob(name, subject, { jobKey: key, runAt, flags: [name] });
  }
}
