import { useEffect, useEffectEvent, useMemo } from 'react';

import type { Intake } from '@unbolt/data/intakes/schema';
import { MAX_PAGE } from '@unbolt/data/route';
import { partKey } from '@unbolt/data/suggestions/suggestedParts';
import { suggester } from '@unbolt/data/suggestions/suggester';

import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useSuggestedParts } from '@app/features/suggestions/hooks/useSuggestedParts';

/** What an intake's donor has given and may yet give. The stock list answers offline too. */
export function useDonorParts({ id, donorId }: Intake) {
  const cards = useList('listItems', { donorId, limit: MAX_PAGE });
  const loadMore = useEffectEvent(cards.loadMore);
  useEffect(() => loadMore(), [cards.data]);

  const ofModel = useSuggestedParts(donorId);
  const names = useRead('listPartNames', {}).data?.names;

  const known = useMemo(() => {
    const given = new Set(cards.data?.map(partKey));
    const suggested = cards.data
      ? ofModel.map(part => ({ ...part, isGiven: given.has(partKey(part)) }))
      : ofModel;
    return {
      takenIn: cards.data?.filter(item => item.intakeId === id),
      suggested,
      suggest: suggester(suggested, names ?? []),
    };
  }, [cards.data, id, names, ofModel]);

  return { ...known, read: cards };
}

export type DonorParts = ReturnType<typeof useDonorParts>;
