import pg from 'pg';

import { CONNECT_TIMEOUT_MS } from '../database/connect';

/** So that PostgreSQL frees the locks of a machine that vanished in two minutes, not two hours. */
const keepAlive = `
  set tcp_keepalives_idle = 60;
  set tcp_keepalives_interval = 10;
  set tcp_keepalives_count = 6;`;

/**
 * Which jobs this process runs. Unlike the queue's own locks, advisory locks
 * end with the process. One connection holds them all.
 */
export class JobLocks {
  private readonly running = new Map<string, AbortController>();
  private connection?: Promise<pg.Client>;

  constructor(private readonly url: string) {}

  /** Does nothing if it is running already, here or elsewhere. `stopping` fires if the lock is lost. */
  async runAlone(
    key: string,
    run: (stopping: AbortSignal) => Promise<void>,
  ): Promise<void> {
    if (this.running.has(key)) return;
    const stopper = new AbortController();
    this.running.set(key, stopper);
    try {
      const client = await (this.connection ??= this.connect());
      if (!(await this.ask(client, 'pg_try_advisory_lock', key))) return;
      try {
        // A job that starts after the signal would wait for it for ever.
        if (!stopper.signal.aborted) await run(stopper.signal);
      } finally {
        // If it fails, the lock has gone with its connection.
        await this.ask(client, 'pg_advisory_unlock', key).catch(() => {});
      }
    } finally {
      this.running.delete(key);
    }
  }

  interrupt(): void {
    for (const stopper of this.running.values()) stopper.abort();
  }

  async close(): Promise<void> {
    await this.connection?.then(
      client => client.end(),
      () => {},
    );
  }

  private async ask(client: pg.Client, action: string, key: string) {
    try {
      const { rows } = await client.query<{ done: boolean }>(
        `select ${action}(hashtextextended($1, 0)) as done`,
        [key],
      );
      return rows[0]?.done;
    } catch (error) {
      // Nobody knows now which locks it holds.
      void client.end();
      throw error;
    }
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 15_000,
      pipeline: true,
      application_name: 'unbolt-job-locks',
    });
    client.on('error', () => void client.end());
    client.once('end', () => {
      this.connection = undefined;
      this.interrupt();
    });
    try {
      await client.connect();
      await client.query(keepAlive);
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }
}
