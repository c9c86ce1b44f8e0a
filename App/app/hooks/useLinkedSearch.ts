import { useEffect, useEffectEvent } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { useSearchText } from './useSearchText';

/** Search text that is the screen's `q`, so that a link or a reload keeps it. */
export function useLinkedSearch(linked = '') {
  const navigation = useNavigation();
  const [query, field] = useSearchText(linked);

  const tellLink = useEffectEvent(() => {
    if (query === linked) return;
    navigation.dispatch(CommonActions.setParams({ q: query || undefined }));
  });
  const followLink = useEffectEvent(() => {
    if (query !== linked) field.onChange(linked);
  });
  useEffect(() => tellLink(), [query]);
  useEffect(() => followLink(), [linked]);

  return [query, field] as const;
}
