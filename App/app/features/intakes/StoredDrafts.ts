import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { Mutex } from 'async-mutex';

import { parseStored, storageFailed } from '@app/data/stored';
import type { DeviceStorage } from '@app/device/DeviceStorage';
import type { Shot } from '@app/device/Shot';

import type { Draft } from './Draft';

const fileOf = ({ id }: Shot) => `draft_${id}`;

const notAmong = (shots: readonly Shot[]) => (shot: Shot) =>
  !shots.some(({ id }) => id === shot.id);

/** A member's unsaved parts of one intake, with their photos. */
export class StoredDrafts {
  private readonly disk: AsyncStorage;
  private readonly keptShots = new Map<string, Shot[]>();
  private readonly turns = new Mutex();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
  ) {
    this.disk = storage.open('unbolt-drafts');
  }

  load(): Promise<Draft[]> {
    return this.inTurn(async () => {
      const keys = await this.disk.getAllKeys();
      const own = keys.filter(key => key.startsWith(this.prefix));
      const drafts = Object.values(await this.disk.getMany(own)).flatMap(
        text => parseStored<Draft>(text) ?? [],
      );
      return Promise.all(drafts.map(draft => this.withFiles(draft)));
    });
  }

  put(draft: Draft): Promise<void> {
    const { key, shots } = draft;
    return this.inTurn(async () => {
      for (const shot of shots.filter(notAmong(this.shotsOf(key)))) {
        await this.storage.photos.keep(fileOf(shot), shot);
      }
      // Text that is no amount yet cannot be stored as one.
      const stored = { ...draft, price: Number(draft.price) || 0 };
      await this.disk.setItem(this.prefix + key, JSON.stringify(stored));
      await this.keepOnly(key, shots);
    });
  }

  remove({ key }: Draft): Promise<void> {
    return this.inTurn(async () => {
      await this.disk.removeItem(this.prefix + key);
      await this.keepOnly(key, []);
    });
  }

  /** A shot's first address does not outlast the app. */
  private async withFiles(draft: Draft): Promise<Draft> {
    const shots: Shot[] = [];
    for (const shot of draft.shots) {
      const uri = await this.storage.photos.uriOf(fileOf(shot));
      if (uri) shots.push({ ...shot, uri });
    }
    this.keptShots.set(draft.key, shots);
    return { ...draft, shots };
  }

  private async keepOnly(key: string, shots: Shot[]): Promise<void> {
    const dropped = this.shotsOf(key).filter(notAmong(shots));
    this.keptShots.set(key, shots);
    for (const shot of dropped) await this.storage.photos.remove(fileOf(shot));
  }

  private shotsOf(key: string): Shot[] {
    return this.keptShots.get(key) ?? [];
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(task).catch(storageFailed);
  }
}
