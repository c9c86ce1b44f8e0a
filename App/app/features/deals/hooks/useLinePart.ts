import { MAX_PARTS_ASKED } from '@unbolt/data/deals/routes';

import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

export type Lines = readonly { itemId: string }[];

const FEW_LINES = 10;

function batchOf(itemId: string, lines: Lines) {
  const index = lines.findIndex(line => line.itemId === itemId);
  const start = index - (index % MAX_PARTS_ASKED);
  const batch = lines.slice(start, start + MAX_PARTS_ASKED);
  return { itemIds: batch.map(line => line.itemId).join() };
}

/** A line's live card. Many lines share a request; offline, each reads the device's copy. */
export function useLinePart(itemId: string, among: Lines) {
  const hasStock = useCan('stock.read');
  const isShared = useIsOnline() && among.length > FEW_LINES;
  const own = useRead('getItem', hasStock && !isShared ? { id: itemId } : null);
  const shared = useList(
    'listLineParts',
    hasStock && isShared ? batchOf(itemId, among) : null,
  );
  return own.data ?? shared.data?.find(item => item.id === itemId);
}
