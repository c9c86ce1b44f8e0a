import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const DESK_WIDTH = 1024;

const isDesk = () => Dimensions.get('window').width >= DESK_WIDTH;

// Every text listens, and the web's Dimensions copies its list for each one that leaves.
const listeners = new Set<() => void>();
Dimensions.addEventListener('change', () => listeners.forEach(tell => tell()));

export function onResize(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useIsDesk = () => useSyncExternalStore(onResize, isDesk);
