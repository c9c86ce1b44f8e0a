import { useRef } from 'react';

import type { Input } from '@unbolt/data/api';
import type { Deal } from '@unbolt/data/deals/schema';

import { useCommand } from '@app/data/hooks/useCommand';
import type { Attempt } from '@app/hooks/useRefusal';

export type EditDeal = (
  change: (deal: Deal) => Omit<Input<'saveDeal'>, 'id'>,
) => Promise<void>;

/** Saves changes in turn, each on the result of the last, so that quick scans all count. */
export function useDealEdit(shown: Deal, attempt: Attempt) {
  const save = useCommand('saveDeal');
  const lastSave = useRef<Promise<Deal | undefined>>(undefined);

  const edit: EditDeal = change => {
    const earlier = lastSave.current;
    const saving = Promise.resolve(earlier).then(saved => {
      const deal = saved && saved.version > shown.version ? saved : shown;
      return save.run({
        id: deal.id,
        baseVersion: deal.version,
        ...change(deal),
      });
    });
    lastSave.current = saving.catch(() => earlier);
    return attempt(() => saving);
  };

  return { edit, isSaving: save.isRunning };
}
