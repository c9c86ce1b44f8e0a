import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { onResize } from './useIsDesk';

const isLargeText = () => Dimensions.get('window').fontScale >= 1.4;

/** The phone's text is set so large that what stands side by side must be stacked. */
export const useIsLargeText = () => useSyncExternalStore(onResize, isLargeText);
