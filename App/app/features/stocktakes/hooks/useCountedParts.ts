import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { Item } from '@unbolt/data/items/schema';
import { MAX_PAGE } from '@unbolt/data/route';
import { codeKey } from '@unbolt/data/search/folding';
import type { ScannedCode } from '@unbolt/data/stocktakes/report';

import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { type Tagged, useReadTag } from '@app/features/scan/hooks/useReadTag';

/** The cards that a count is about: those on the shelf, and the others that were scanned. */
export function useCountedParts(
  shelfId: string,
  scans: readonly ScannedCode[],
) {
  const isOnline = useIsOnline();
  const readTag = useReadTag();
  const list = useList('listItems', { shelfId, limit: MAX_PAGE });
  const loadRest = useEffectEvent(list.loadMore);
  useEffect(() => loadRest(), [list.hasMore, list.data?.length, isOnline]);

  const shelved = useMemo(
    () => new Map(list.data?.map(item => [codeKey(item.article), item])),
    [list.data],
  );
  const [others, setOthers] = useState(new Map<string, Item | undefined>());
  const asked = useRef(new Set<string>());

  /** Nothing, when neither the server nor the device can tell. */
  async function identify(code: string): Promise<Tagged | undefined> {
    const item = shelved.get(codeKey(code));
    if (item) return { item };
    asked.current.add(codeKey(code));
    const tagged = await readTag(code).catch(() => undefined);
    const key = codeKey(tagged?.item?.article ?? code);
    if (tagged) asked.current.add(key);
    else asked.current.delete(key);
    setOthers(known => new Map(known).set(key, tagged?.item));
    return tagged;
  }

  const identifyRest = useEffectEvent(() => {
    for (const { code } of scans) {
      if (shelved.has(codeKey(code))) asked.current.delete(codeKey(code));
      else if (!asked.current.has(codeKey(code))) void identify(code);
    }
  });
  useEffect(() => {
    if (list.data && !list.hasMore) identifyRest();
  }, [scans, list.data, list.hasMore, isOnline]);

  /** By code key. A code that no card has is there with no item. */
  const cards = useMemo(
    () => new Map([...others, ...shelved]),
    [others, shelved],
  );
  return { list, cards, identify };
}
