import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiPlus } from '@mdi/js';

import type { Input } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import type { Action } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { outlastDoubleTap } from '@app/hooks/doubleTap';

type Terms = Pick<Input<'saveDeal'>, 'customerId' | 'lines'>;

/** `settle` gives what the draft starts with, or nothing if the clerk gave up. */
export function useNewDeal(
  open: (id: string) => void,
  settle: () => Terms | Promise<Terms | undefined>,
): Action {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const save = useCommand('saveDeal');
  // Kept until the draft is open, so that a double tap or a retry makes one.
  const [id, setId] = useState(() => newId());

  async function start() {
    const terms = await settle();
    if (!terms) return;
    await outlastDoubleTap(save.run({ id, ...terms }).then(() => open(id)));
    setId(newId());
  }

  return {
    label: t('deals.new'),
    icon: mdiPlus,
    isPrimary: true,
    isBusy: save.isRunning,
    isDisabled: !useIsOnline(),
    onPress: () => start().catch(tellFailure),
  };
}
