import type { Change } from '@unbolt/data/sync/schema';

import { patchCached } from '../cache/records';
import type { DataStore } from '../DataStore';

/** Without a list, anything may have changed. */
type Listener = (changes?: readonly Change[]) => void;

/** Where changes from the socket and from this device's own writes reach the screens. */
export class ChangeBus {
  private readonly listeners = new Set<Listener>();

  constructor(private readonly store: DataStore) {}

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  publish(changes?: readonly Change[]): void {
    if (changes) patchCached(this.store, changes);
    for (const listener of this.listeners) listener(changes);
  }
}
