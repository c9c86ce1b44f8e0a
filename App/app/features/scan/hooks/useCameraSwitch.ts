import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiBarcodeScan, mdiCameraOffOutline } from '@mdi/js';

/** The button in a search field that shows and hides the camera. */
export function useCameraSwitch(startsOn = false) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(startsOn);
  return {
    isOn,
    turnOff: () => setIsOn(false),
    action: {
      label: t(isOn ? 'scan.hideCamera' : 'scan.byCamera'),
      icon: isOn ? mdiCameraOffOutline : mdiBarcodeScan,
      onPress() {
        Keyboard.dismiss();
        setIsOn(!isOn);
      },
    },
  };
}
