import type { Change } from '@unbolt/data/sync/schema';

import { patchCached } from '../cache/records';
import { repliesOutdated } from '../cache/replies';
import type { DataStore } from '../DataStore';

/** Without a list, anything may have changed. */
type Listener = (changes?: readonly Change[]) => void;

/** Where changes from the socket and from this device's own writes reach the screens. */
export class ChangeBus {
  private readonly listeners = new Set<Listener>();
  private readonly keepers = new Set<(saved: readonly Change[]) => void>();

  constructor(private readonly store: DataStore) {}

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Hears only the replies to this device's writes, and before the screens do. */
  onSaved(keeper: (saved: readonly Change[]) => void): () => void {
    this.keepers.add(keeper);
    return () => void this.keepers.delete(keeper);
  }

  publishSaved(saved?: readonly Change[]): void {
    for (const keeper of this.keepers) keeper(saved ?? []);
    this.publish(saved);
  }

  /** Nothing that was read before can be trusted. */
  startOver(): void {
    this.store.dispatch(repliesOutdated());
    this.publish();
  }

  publish(changes?: readonly Change[]): void {
    if (changes) patchCached(this.store, changes);
    for (const listener of this.listeners) listener(changes);
  }
}
