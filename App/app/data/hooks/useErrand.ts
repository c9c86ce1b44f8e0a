import { useContext, useMemo } from 'react';
import { I18nContext } from 'react-i18next';

import { useDevice } from '@app/device/Device';

import type { Errand } from '../Errand';
import { useRuntime } from '../Runtime';

export function useErrand(): Errand {
  const device = useDevice();
  const { client, store } = useRuntime();
  const { i18n } = useContext(I18nContext);
  return useMemo(
    () => ({ device, client, i18n, session: () => store.getState().session }),
    [device, client, i18n, store],
  );
}
