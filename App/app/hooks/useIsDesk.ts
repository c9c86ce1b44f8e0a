import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const DESK_WIDTH = 1024;

const isDesk = () => Dimensions.get('window').width >= DESK_WIDTH;

export function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsDesk = () => useSyncExternalStore(onResize, isDesk);
