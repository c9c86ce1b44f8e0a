import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Intake } from '@unbolt/data/intakes/schema';

import { useNotices } from '@app/data/hooks/useNotices';
import { useMember } from '@app/data/session/member';
import { DRAFT_FORMAT } from '@app/data/stored';
import { useDevice } from '@app/device/Device';

import { blankDraft, type Draft, isBegun } from '../Draft';
import { StoredDrafts } from '../StoredDrafts';

/** A part is on disk from its first letter or shot, so leaving asks no question. */
export function useDrafts(intake: Intake) {
  const { storage } = useDevice();
  const { userId } = useMember();
  const { tellFailure } = useNotices();
  const [stored] = useState(
    () => new StoredDrafts(storage, `${DRAFT_FORMAT} ${userId} ${intake.id} `),
  );
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const typed = useRef<Draft>(undefined);

  const restore = useEffectEvent(async () => {
    const kept = await stored.load().catch(tellFailure);
    return kept?.length ? kept : [blankDraft(intake)];
  });
  useEffect(() => void restore().then(setDrafts), []);

  const forget = (draft: Draft) => stored.remove(draft).catch(tellFailure);

  return {
    open: drafts[0],
    forget,
    keep(draft: Draft) {
      typed.current = draft;
      return isBegun(draft)
        ? stored.put(draft).catch(tellFailure)
        : forget(draft);
    },
    /** The next part starts at this one's place. */
    moveOn(from: Draft) {
      const rest = drafts.filter(({ key }) => key !== from.key);
      setDrafts(rest.length > 0 ? rest : [blankDraft(from)]);
    },
    /** Puts a part back in front of the one that is being entered. */
    bringBack(draft: Draft) {
      const latest = typed.current;
      setDrafts(all => [
        draft,
        ...all
          .map(each => (each.key === latest?.key ? latest : each))
          .filter(isBegun),
      ]);
    },
  };
}
