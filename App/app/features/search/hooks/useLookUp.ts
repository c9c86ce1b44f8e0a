import { useNavigation } from '@react-navigation/native';

import { useReadOnce } from '@app/data/hooks/useReadOnce';

/** Opens what a code names: its one card, or the pick list. Says whether anything matched. */
export function useLookUp() {
  const navigation = useNavigation();
  const readOnce = useReadOnce();
  return async (mode: 'home' | 'scan', q: string): Promise<boolean> => {
    const [hit, another] = (await readOnce('search', { mode, q })).data;
    if (!hit) return false;
    if (another) navigation.navigate('Matches', { mode, q });
    else if (hit.kind === 'item')
      navigation.navigate('Item', { id: hit.item.id });
    else navigation.navigate('Shelf', { id: hit.shelf.id });
    return true;
  };
}
