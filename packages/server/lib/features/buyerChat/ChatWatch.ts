import type { Writable } from 'node:stream';

import { sql } from 'kysely';

import { refuse } from '@unbolt/data/Problem';
import { HEARTBEAT_MS } from '@unbolt/data/sync/schema';

import { CompanyData, isAnyOf } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { findShop } from '../storefront/shops';

const MAX_STREAMS = 5000;
const MAX_STREAMS_PER_VISITOR = 20;

interface Watcher {
  companyId: string;
  externalId: string;
  visitor: string;
  stream: Writable;
  /** How many messages the buyer has been told of. */
  told?: number;
}

/** A buyer who has stopped reading is dropped. */
function send(stream: Writable, text: string): void {
  if (stream.writableNeedDrain) stream.destroy();
  else stream.write(text);
}

/** Tells the buyers who are connected to this server when their chats have changed. */
export class ChatWatch {
  private readonly watchers = new Set<Watcher>();
  /** Companies being looked at, and whether they have changed again meanwhile. */
  private readonly looks = new Map<string, boolean>();
  private readonly heartbeat = setInterval(() => {
    for (const { stream } of this.watchers) send(stream, ':\n\n');
  }, HEARTBEAT_MS).unref();

  constructor(private readonly services: Services) {
    services.notifications.on('changes', id => void this.look(id));
    services.notifications.on('gap', () => {
      for (const { companyId } of this.watchers) void this.look(companyId);
    });
  }

  add(watcher: Watcher): void {
    const own = [...this.watchers].filter(
      each => each.visitor === watcher.visitor,
    );
    if (
      own.length >= MAX_STREAMS_PER_VISITOR ||
      this.watchers.size >= MAX_STREAMS
    ) {
      refuse('too_many_attempts', { minutes: 1 });
    }
    this.watchers.add(watcher);
    watcher.stream.on('close', () => this.watchers.delete(watcher));
    void this.look(watcher.companyId);
  }

  stop(): void {
    clearInterval(this.heartbeat);
    this.dismiss([...this.watchers]);
  }

  /** A browser reconnects by itself, and then learns why it was cut off. */
  private dismiss(watchers: Watcher[]): void {
    for (const watcher of watchers) {
      if (this.watchers.delete(watcher)) watcher.stream.end();
    }
  }

  /** One look at a time for each company, however fast it writes. */
  private async look(companyId: string): Promise<void> {
    if (this.looks.has(companyId)) return void this.looks.set(companyId, true);
    do {
      this.looks.set(companyId, false);
      const watchers = [...this.watchers].filter(
        each => each.companyId === companyId,
      );
      if (watchers.length === 0) break;
      await this.tell(companyId, watchers).catch((error: unknown) => {
        this.services.log.error({ err: error }, 'buyer chat events failed');
        this.dismiss(watchers);
      });
    } while (this.looks.get(companyId));
    this.looks.delete(companyId);
  }

  private async tell(companyId: string, watchers: Watcher[]): Promise<void> {
    const data = new CompanyData(this.services.database.sql, companyId);
    if (!(await findShop(data))?.hasChat) return this.dismiss(watchers);
    const externalIds = watchers.map(each => each.externalId);
    const chats = await data
      .from('chats')
      .select('externalId')
      .select(
        sql<number>`(select count(*) from messages where "chatId" = chats.id)`.as(
          'count',
        ),
      )
      .where('channelId', 'is', null)
      .where(isAnyOf('externalId', externalIds))
      .execute();
    const counts = new Map(chats.map(chat => [chat.externalId, chat.count]));
    for (const watcher of watchers) {
      const count = counts.get(watcher.externalId) ?? 0;
      if (count === watcher.told || !this.watchers.has(watcher)) continue;
      watcher.told = count;
      send(watcher.stream, 'data: changed\n\n');
    }
  }
}
