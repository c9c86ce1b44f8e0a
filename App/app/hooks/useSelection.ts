import { useCallback, useState } from 'react';

import { useBackButton } from './useBackButton';

export interface Selection {
  keys: ReadonlySet<string>;
  /** Adds these keys, or removes them if all are selected already. */
  toggle(keys: string[]): void;
  clear(): void;
}

const none: ReadonlySet<string> = new Set();

/** Rows chosen in a list. Another `listKey` empties it, so no unseen row is acted on. */
export function useSelection(listKey: string): Selection {
  const [chosen, setChosen] = useState({ listKey, keys: none });
  if (chosen.listKey !== listKey) setChosen({ listKey, keys: none });

  const toggle = useCallback((toggled: string[]) => {
    setChosen(before => {
      const keys = new Set(before.keys);
      const isRemoving = toggled.every(key => keys.has(key));
      for (const key of toggled) keys[isRemoving ? 'delete' : 'add'](key);
      return { ...before, keys };
    });
  }, []);

  const clear = () => setChosen({ listKey, keys: none });
  useBackButton(chosen.keys.size > 0 ? clear : undefined);

  return { keys: chosen.keys, toggle, clear };
}
