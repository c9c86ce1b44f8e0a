import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext } from '@react-navigation/native';

import { useDevice } from '@app/device/Device';

/** While there is something to close within a screen, Android's Back closes that first. */
export function useBackButton(close: (() => void) | undefined) {
  const { onBackButton } = useDevice();
  const navigation = useContext(NavigationContext);
  const isOpen = Boolean(close);
  const take = useEffectEvent(() => {
    const isInFront = navigation?.isFocused() ?? true;
    if (isInFront) close?.();
    return isInFront;
  });
  useEffect(
    () => (isOpen ? onBackButton?.(() => take()) : undefined),
    [isOpen, onBackButton],
  );
}
