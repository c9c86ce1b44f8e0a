import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@unbolt/data/records/record';
import { MAX_PAGE } from '@unbolt/data/route';
import type { MarkType } from '@unbolt/data/time/schema';
import {
  judgeWhereabouts,
  requireOnSite,
  type Whereabouts,
} from '@unbolt/data/time/whereabouts';

import { useNotices } from '@app/data/hooks/useNotices';
import { useReadOnce } from '@app/data/hooks/useReadOnce';
import { useRuntime } from '@app/data/Runtime';
import { sendCommand } from '@app/data/sendCommand';
import { useDevice } from '@app/device/Device';
import { outlastDoubleTap } from '@app/hooks/doubleTap';
import { useRefusal } from '@app/hooks/useRefusal';

import { useLocating } from './useLocating';

/** Each step reads the position once. `check` only measures the distance. */
type Step = MarkType | 'check';

export function useMarking() {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const { tell } = useNotices();
  const { failure, attempt } = useRefusal();
  const { locate, barrier } = useLocating();
  const readOnce = useReadOnce();
  const runtime = useRuntime();
  const [whereabouts, setWhereabouts] = useState<Whereabouts>();
  const [running, setRunning] = useState<Step>();
  const isBusy = useRef(false);

  async function take(step: Step) {
    const [{ fix, isBarred }, warehouses] = await Promise.all([
      locate(),
      readOnce('listWarehouses', { limit: MAX_PAGE }),
    ]);
    const judged = judgeWhereabouts(warehouses.data, fix);
    setWhereabouts(judged);
    if (step !== 'out') {
      if (judged.doubt) buzz('bad');
      if (isBarred) return;
      requireOnSite(judged);
    }
    if (step === 'check') return;
    // Not by `useCommand`, which would first repeat an unanswered attempt, with its old fix.
    const id = newId();
    const { visit } = runtime.workspace();
    const input = { id, type: step, ...fix };
    const mark = await sendCommand(visit, 'addTimeMark', input, id);
    buzz('good');
    tell(t(`time.saved.${mark.offsite ? 'offsite' : step}`));
  }

  async function run(step: Step) {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(step);
    await outlastDoubleTap(attempt(() => take(step)));
    isBusy.current = false;
    setRunning(undefined);
  }

  return { run, running, whereabouts, barrier, failure };
}
