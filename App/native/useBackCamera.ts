import { useEffect, useEffectEvent, useState } from 'react';
import {
  type CameraDevice,
  type DeviceFilter,
  getCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraProblem } from '@app/device/Scanner';

/** The back camera with most of these lenses, once the user has allowed it. */
export function useBackCamera(
  askPermission: () => Promise<CameraProblem | 'granted'>,
  physicalDevices: DeviceFilter['physicalDevices'],
  onProblem: (problem: CameraProblem) => void,
) {
  const [device, setDevice] = useState<CameraDevice>();
  const find = useEffectEvent(async () => {
    try {
      const permission = await askPermission();
      if (permission !== 'granted') return onProblem(permission);
      const found = getCameraDevice(
        await VisionCamera.createDeviceFactory(),
        'back',
        { physicalDevices },
      );
      return found ? setDevice(found) : onProblem('missing');
    } catch {
      onProblem('failed');
    }
  });
  useEffect(() => void find(), []);
  return device;
}
