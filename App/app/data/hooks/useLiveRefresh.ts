import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { NavigationContext } from '@react-navigation/native';

import { api } from '@unbolt/data/api';
import type { Change } from '@unbolt/data/sync/schema';

import { type Question, recordIdOf } from '../cache/Question';
import { replies } from '../cache/replies';
import { useRuntime } from '../Runtime';

const PAUSE_MS = 600;

function alters(question: Question, change: Change): boolean {
  const { kind, follows } = api[question.name];
  const id = recordIdOf(question) ?? change.id;
  return (
    (change.kind === kind && change.id === id) ||
    Boolean(follows?.includes(change.kind))
  );
}

export interface LiveOptions {
  /** The caller puts each change into the cache, so only unknown changes ask again. */
  takesChangesItself?: boolean;
}

/** Asks again when a change may alter the reply: not too often, and only while in view. */
export function useLiveRefresh(
  question: Question | undefined,
  endpoint: 'read' | 'list',
  refetch: () => PromiseLike<unknown>,
  { takesChangesItself }: LiveOptions = {},
) {
  const { changes, store } = useRuntime();
  const navigation = useContext(NavigationContext);
  const isAlteredBy = useEffectEvent(
    (batch?: readonly Change[]) =>
      question &&
      (batch?.some(change => !takesChangesItself && alters(question, change)) ??
        true),
  );
  const runningRequest = useEffectEvent(
    () =>
      question &&
      store.dispatch(
        replies.util.getRunningQueryThunk(endpoint as 'read', question),
      ),
  );
  // A first question is sent by an effect, and cannot be asked again before that has run.
  const isAsked = useRef(false);
  useEffect(() => void (isAsked.current = Boolean(question)));
  const askAgain = useEffectEvent(() => isAsked.current && refetch());

  useEffect(() => {
    let isDue = false;
    let isBusy = false;
    let isMounted = true;

    async function catchUp() {
      if (isBusy) return;
      isBusy = true;
      while (isDue && (navigation?.isFocused() ?? true)) {
        // A request already on its way may have been answered before the change.
        await runningRequest();
        if (!isMounted) return;
        isDue = false;
        await askAgain();
        await new Promise<void>(resume => setTimeout(resume, PAUSE_MS));
      }
      isBusy = false;
    }

    const stopWatchingFocus = navigation?.addListener('focus', catchUp);
    const unsubscribe = changes.subscribe(batch => {
      if (!isAlteredBy(batch)) return;
      isDue = true;
      void catchUp();
    });
    return () => {
      isMounted = isDue = false;
      stopWatchingFocus?.();
      unsubscribe();
    };
  }, [changes, navigation, store]);
}
