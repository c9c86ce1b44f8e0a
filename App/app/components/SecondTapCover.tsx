import { useIsFocused } from '@react-navigation/native';

import TapCover from './TapCover';

/** Takes the second half of a double tap each time that its screen comes forward. */
export default function SecondTapCover() {
  return useIsFocused() && <TapCover />;
}
