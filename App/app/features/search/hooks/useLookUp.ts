import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import { itemFilterFields } from '@unbolt/data/items/filters';

import { useReadOnce } from '@app/data/hooks/useReadOnce';

/** A stranger's QR code can hold a page of text, which search would refuse. */
export const isSearchable = (code: string) =>
  itemFilterFields.q.safeParse(code).success;

/** Opens what a code names: its one card, or the pick list. Says whether anything matched. */
export function useLookUp() {
  const navigation = useNavigation();
  const readOnce = useReadOnce();
  const turns = useRef({ asked: 0, opened: 0 });
  return async (mode: 'home' | 'scan', q: string): Promise<boolean> => {
    if (!isSearchable(q)) return false;
    const turn = ++turns.current.asked;
    const [hit, another] = (await readOnce('search', { mode, q })).data;
    if (!hit) return false;
    // A slow reply must not pull the user away from where they have got to since.
    if (turn < turns.current.opened || !navigation.isFocused()) return true;
    turns.current.opened = turn;
    if (another) navigation.navigate('Matches', { mode, q });
    else if (hit.kind === 'item')
      navigation.navigate('Item', { id: hit.item.id });
    else navigation.navigate('Shelf', { id: hit.shelf.id });
    return true;
  };
}
