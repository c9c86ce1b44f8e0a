import { useContext } from 'react';
import { NavigationContext } from '@react-navigation/native';

/** Only sheets sit in the root stack. */
export const useIsInSheet = () => !useContext(NavigationContext)?.getParent();
