import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has one switch, and a recording may overlap an upload.
let holders = 0;

export function keepAwake(): () => void {
  if (holders++ === 0) activateKeepAwake();
  return () => {
    if (--holders === 0) deactivateKeepAwake();
  };
}
