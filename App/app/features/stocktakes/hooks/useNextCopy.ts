import { useLayoutEffect, useRef } from 'react';

import type { Item } from '@unbolt/data/items/schema';
import { codeKey } from '@unbolt/data/search/folding';
import { copyToCount } from '@unbolt/data/stocktakes/copies';
import { keysOf, type ScannedCode } from '@unbolt/data/stocktakes/report';

import { useReadOnce } from '@app/data/hooks/useReadOnce';
import { itemsOf } from '@app/features/scan/hooks/useFindPart';

export const isSharedTag = (read: string, { sharedCode }: Item) =>
  !!sharedCode && keysOf(read).includes(codeKey(sharedCode));

/** Which of an import's copies the next scan of their shared tag counts. */
export function useNextCopy(
  shelfId: string,
  scans: readonly ScannedCode[],
  shelved: readonly Item[] = [],
) {
  const readOnce = useReadOnce();
  // A scanner can be quicker than a render.
  const counted = useRef(new Set<string>());
  useLayoutEffect(() => {
    counted.current = new Set(scans.map(({ code }) => codeKey(code)));
  }, [scans]);
  const isCounted = ({ article }: Item) =>
    counted.current.has(codeKey(article));

  return async (tagged: Item): Promise<Item> => {
    const q = tagged.sharedCode ?? '';
    const here = shelved.filter(({ sharedCode }) => sharedCode === q);
    const copies = here.every(isCounted)
      ? await readOnce('search', { mode: 'home', q }).then(
          ({ data }) => itemsOf(data),
          () => here,
        )
      : here;
    const copy = copyToCount(shelfId, copies, isCounted) ?? tagged;
    counted.current.add(codeKey(copy.article));
    return copy;
  };
}
