import { useMemo, useRef, useState } from 'react';

import { code as codeField } from '@unbolt/data/fields';
import { codeKey } from '@unbolt/data/search/folding';
import { stocktakeReport, whereabouts } from '@unbolt/data/stocktakes/report';

import { failureOf } from '@app/data/Failure';
import { useRead } from '@app/data/hooks/useRead';
import { useDevice } from '@app/device/Device';

import { type Count, countAfter, type Step } from '../countAfter';
import { kindOfScan, type Outcome, outcomeLooks } from '../outcomes';
import { useCountedParts } from './useCountedParts';
import { isSharedTag, useNextCopy } from './useNextCopy';
import { useSteps } from './useSteps';

const NO_SCANS: Count['scans'] = [];

/** A shelf's running count, with everyone's scans and this device's unsent ones. */
export function useShelfCount(id: string) {
  const { buzz } = useDevice();
  const shelf = useRead('getShelf', { id });
  const latest = useRead('getShelfStocktake', { id }).data;
  const { steps, take, isSent, isQueued } = useSteps(id);
  const [outcome, setOutcome] = useState<Outcome>();
  const lookUps = useRef<Promise<unknown>>(undefined);

  const countedAt = shelf.data?.countedAt ?? '';
  const count = useMemo(() => {
    const { stocktake, scans = [] } = latest ?? {};
    // A saved reply may be older than the shelf, which knows of its closing.
    const isOpen =
      stocktake?.status === 'open' && stocktake.createdAt >= countedAt;
    return countAfter({ isOpen, scans }, steps);
  }, [latest, countedAt, steps]);

  // A count that a colleague closes under the user's hands goes on. An older one does not.
  const [hasTakenPart, setHasTakenPart] = useState(false);
  if (steps.length > 0 && !hasTakenPart) setHasTakenPart(true);
  const isJoined = count.isOpen || hasTakenPart;
  const scans = isJoined ? count.scans : NO_SCANS;

  const { list, cards, identify } = useCountedParts(id, scans);
  const nextCopy = useNextCopy(id, scans, list.data);
  const report = useMemo(
    () =>
      stocktakeReport(
        id,
        scans.filter(({ code }) => cards.has(codeKey(code))),
        [...cards.values()].flatMap(item => item ?? []),
      ),
    [id, scans, cards],
  );

  function tell(told: Outcome) {
    setOutcome(told);
    const { haptic } = outcomeLooks[told.kind];
    if (haptic) buzz(haptic);
  }

  const send = (step: Step, code = '') =>
    void take(step).catch(error =>
      tell({ kind: 'failed', code, failure: failureOf(error) }),
    );
  const begin = () => send({ name: 'beginStocktake', input: { id } });

  async function record(read: string, isByHand: boolean) {
    if (!codeField.safeParse(read).success) {
      return tell({ kind: 'foreign', code: read });
    }
    const tagged = await identify(read);
    if (tagged?.shelf) {
      const kind = tagged.shelf.id === id ? 'thisShelf' : 'otherShelf';
      return tell({ kind, code: tagged.shelf.code, ...tagged });
    }
    let item = tagged?.item;
    if (item && !isByHand && isSharedTag(read, item))
      item = await nextCopy(item);
    const code = item?.article ?? read;
    const seen = item && whereabouts(item);
    const kind = tagged ? kindOfScan(id, item, report) : 'unchecked';
    tell({ kind, code, item });
    // Only a scan opens a count, so that a look at a shelf leaves nothing open.
    if (!isJoined) begin();
    // A repeat is sent too: a colleague may have undone the first scan.
    send({ name: 'addScans', input: { id, scans: [{ code, seen }] } }, code);
  }

  const counting = (isByHand: boolean) => (code: string) => {
    lookUps.current = Promise.all([lookUps.current, record(code, isByHand)]);
  };

  return {
    shelf,
    stocktake: isJoined ? latest?.stocktake : undefined,
    list,
    cards,
    scans,
    report,
    outcome,
    isSent,
    isQueued,
    isClosed: isJoined && !count.isOpen,
    isClosedHere:
      !count.isOpen && steps.some(({ name }) => name === 'closeStocktake'),
    scan: counting(false),
    /** Counts this very card, even if its article is the tag of several. */
    countByHand: counting(true),
    undo(code: string) {
      tell({ kind: 'undone', code, item: cards.get(codeKey(code)) });
      send({ name: 'undoScan', input: { id, code } }, code);
    },
    beginAgain() {
      setOutcome(undefined);
      begin();
    },
    async close() {
      await lookUps.current;
      setOutcome(undefined);
      if (!isJoined) begin();
      send({ name: 'closeStocktake', input: { id } });
    },
  };
}

export type ShelfCount = ReturnType<typeof useShelfCount>;
