import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext } from '@react-navigation/native';

import type { Shortcut } from '@app/device/Desk';
import { useDevice } from '@app/device/Device';

/** A key that works while this screen is in front. */
export function useShortcut(key: Shortcut, action: (() => void) | undefined) {
  const { desk } = useDevice();
  const navigation = useContext(NavigationContext);
  const onPress = useEffectEvent(() => {
    if (navigation?.isFocused() ?? true) action?.();
  });
  useEffect(() => desk?.onShortcut(key, () => onPress()), [desk, key]);
}
