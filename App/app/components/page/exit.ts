import { createContext, useContext, useEffect } from 'react';
import { NavigationContext } from '@react-navigation/native';

import { useIsDesk } from '@app/hooks/useIsDesk';

/** How a page is left: back down its stack, or by closing its pane. */
export interface Exit {
  kind: 'back' | 'close';
  label: string;
  leave(): void;
}

export const ExitContext = createContext<Exit | undefined>(undefined);

const useIsInPane = () => useContext(ExitContext)?.kind === 'close';

/** On a desk and not in the narrow pane beside a list. */
export function useIsWide(): boolean {
  const isInPane = useIsInPane();
  return useIsDesk() && !isInPane;
}

export function useWindowTitle(title: string) {
  const navigation = useContext(NavigationContext);
  const isInPane = useIsInPane();
  useEffect(() => {
    if (!isInPane) navigation?.setOptions({ title });
  }, [navigation, isInPane, title]);
}
