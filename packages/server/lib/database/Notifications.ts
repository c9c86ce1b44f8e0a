import { EventEmitter } from 'node:events';

import pg from 'pg';

import { CONNECT_TIMEOUT_MS } from './connect';

interface Events {
  /** A company committed changes. */
  changes: [companyId: string];
  /** A user's sessions or memberships changed, or a company's settings. */
  access: [userOrCompanyId: string];
  /** Listening stopped or started again, so notifications may have been missed. */
  gap: [];
}

const RECONNECT_MS = 500;
const PROBE_MS = 15_000;

/** PostgreSQL's LISTEN, kept alive. It is how server processes hear of each other's writes. */
export class Notifications extends EventEmitter<Events> {
  isListening = false;
  private client?: pg.Client;
  private timer?: NodeJS.Timeout | number;

  constructor(private readonly url: string) {
    super();
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
      application_name: 'unbolt-listener',
    });
    this.client = client;
    const restart = () => this.restart(client);
    client.on('error', restart).on('end', restart);
    client.on('notification', ({ channel, payload = '' }) => {
      this.emit(channel === 'access' ? 'access' : 'changes', payload);
    });
    try {
      await client.connect();
      await client.query('listen changes; listen access');
    } catch {
      return restart();
    }
    if (this.client !== client) return;
    // A connection that only listens would never notice a dead network.
    this.timer = setInterval(() => {
      client.query('select').catch(restart);
    }, PROBE_MS);
    this.isListening = true;
    this.emit('gap');
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private restart(failed: pg.Client): void {
    if (this.client !== failed) return;
    void this.stop();
    this.emit('gap');
    this.timer = setTimeout(() => void this.start(), RECONNECT_MS);
  }
}
