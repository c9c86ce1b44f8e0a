import { useEffect } from 'react';
import { AppState } from 'react-native';

import { failureOf } from '@app/data/Failure';
import { useErrand } from '@app/data/hooks/useErrand';
import { useRuntime } from '@app/data/Runtime';
import { selectAuthor } from '@app/data/session/slice';
import { watch } from '@app/data/watch';

import { blankWidget, refreshWidget } from '../snapshot';

/** The widget is hidden while the app is in front, so it is refreshed on the way out and not at each sale. */
export function useWidget(): void {
  const errand = useErrand();
  const { store } = useRuntime();

  useEffect(() => {
    const refresh = () => void refreshWidget(errand).catch(failureOf);
    refresh();
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') refresh();
    });
    const stopWatching = watch(store, selectAuthor, () => {
      blankWidget(errand).catch(failureOf);
      refresh();
    });
    return () => {
      appState.remove();
      stopWatching();
    };
  }, [errand, store]);
}
