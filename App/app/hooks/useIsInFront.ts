import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

export function useIsAppInFront(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** No other screen covers this one, and the app is not in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInFront() && isFocused;
}
