import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext } from '@react-navigation/native';

const claims = new Set<(code: string) => boolean>();

/** Gives a code to the screen in front, and says whether it took it. */
export const offerToScreen = (code: string) =>
  [...claims].reverse().some(claim => claim(code));

/** While this screen is in front, a hand scanner's codes come here and open no card. */
export function useScannedCode(
  handler: ((code: string) => unknown) | undefined,
) {
  const navigation = useContext(NavigationContext);
  const take = useEffectEvent((code: string) => {
    if (!handler || !navigation?.isFocused()) return false;
    handler(code);
    return true;
  });
  useEffect(() => {
    const claim = (code: string) => take(code);
    claims.add(claim);
    return () => void claims.delete(claim);
  }, []);
}
