import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { Mutex } from 'async-mutex';

import type { DeviceStorage } from '@app/device/DeviceStorage';

import { OUTBOX_FORMAT, parseStored, storageFailed } from '../stored';
import { inQueueOrder, type Placed } from './entries';

export const OUTBOX_TOPIC = 'outbox';

/** An author's entries. Each has a key of its own, so no tab overwrites another's. */
export class StoredEntries<Entry extends Placed> {
  /** Never ahead of the disk. */
  all: readonly Entry[] = [];
  private readonly disk: AsyncStorage;
  private readonly prefix: string;
  private readonly turns = new Mutex();

  constructor(
    private readonly storage: DeviceStorage,
    author: string,
    private readonly onChange: () => void,
    private readonly topic = OUTBOX_TOPIC,
  ) {
    this.disk = storage.open(`unbolt-${topic}`);
    this.prefix = `${OUTBOX_FORMAT} ${author} `;
  }

  load(): Promise<void> {
    return this.change(async () => {
      const keys = await this.disk.getAllKeys();
      const own = keys.filter(key => key.startsWith(this.prefix));
      return Object.values(await this.disk.getMany(own)).flatMap(
        text => parseStored<Entry>(text) ?? [],
      );
    });
  }

  /** The entry as another tab may have left it. */
  async reread(entry: Entry): Promise<Entry | undefined> {
    await this.change(async () => {
      const text = await this.disk.getItem(this.prefix + entry.id);
      return this.without([entry]).concat(parseStored<Entry>(text) ?? []);
    });
    return this.all.find(({ id }) => id === entry.id);
  }

  async put(entry: Entry): Promise<void> {
    await this.change(async () => {
      await this.disk.setItem(this.prefix + entry.id, JSON.stringify(entry));
      return [...this.without([entry]), entry];
    });
    this.storage.tabs?.tell(this.topic);
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.change(async () => {
      await this.disk.removeMany(entries.map(({ id }) => this.prefix + id));
      return this.without(entries);
    });
    this.storage.tabs?.tell(this.topic);
  }

  /** The clock orders tabs that have not heard of each other, but it may be set back. */
  nextPosition(): number {
    return Math.max((this.all.at(-1)?.position ?? 0) + 1, Date.now());
  }

  without(entries: readonly Entry[]): Entry[] {
    return this.all.filter(kept => !entries.some(({ id }) => id === kept.id));
  }

  private change(write: () => Promise<Entry[]>): Promise<void> {
    return this.turns.runExclusive(async () => {
      this.all = (await write().catch(storageFailed)).sort(inQueueOrder);
      this.onChange();
    });
  }
}
