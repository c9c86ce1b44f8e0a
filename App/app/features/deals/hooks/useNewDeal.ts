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

/** Gives the button, and `start` for a caller that first settles the draft's terms. */
export function useNewDeal(open: (id: string) => void, customerId?: string) {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const save = useCommand('saveDeal');
  // Kept until the draft is open, so that a double tap or a retry makes one.
  const [id, setId] = useState(() => newId());

  async function create(terms: Terms) {
    await outlastDoubleTap(save.run({ id, ...terms }).then(() => open(id)));
    setId(newId());
  }

  const start = (terms: Terms) => create(terms).catch(tellFailure);
  const action: Action = {
    label: t('deals.new'),
    icon: mdiPlus,
    isPrimary: true,
    isBusy: save.isRunning,
    isDisabled: !useIsOnline(),
    onPress: () => start({ customerId }),
  };
  return [action, start] as const;
}
