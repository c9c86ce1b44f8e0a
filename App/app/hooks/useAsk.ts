import { useContext, useEffect } from 'react';
import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';

import type { Answers, Routes } from '@app/routes';

const waiting = new Map<keyof Answers, (answer: never) => void>();

function cancel(name: keyof Answers) {
  waiting.get(name)?.(undefined as never);
  waiting.delete(name);
}

/** Opens a picker or an editor and gives its answer, or nothing if it is cancelled. */
export function useAsk() {
  const navigation = useNavigation();
  return <Name extends keyof Answers>(name: Name, params: Routes[Name]) =>
    new Promise<Answers[Name] | undefined>(resolve => {
      const isOpen = waiting.has(name);
      cancel(name);
      waiting.set(name, resolve);
      if (!isOpen) navigation.dispatch(StackActions.push(name, params));
    });
}

/** For the screen that was asked: closes it and hands its answer back. */
export function useAnswer<Name extends keyof Answers>(name: Name) {
  const navigation = useNavigation();
  const root = useContext(NavigationContainerRefContext);
  useEffect(() => () => cancel(name), [name]);
  return (answer: Answers[Name]) => {
    // A second tap must not close the screen beneath as well.
    if (!navigation.isFocused()) return;
    const tell = waiting.get(name);
    waiting.delete(name);
    // A card opened in the same step as the closing would replace its list in a browser's history.
    const stopWaiting = root?.addListener('state', () => {
      stopWaiting?.();
      tell?.(answer as never);
    });
    navigation.goBack();
  };
}
