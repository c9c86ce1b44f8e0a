import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { type PreviewProps, zoomsWithin } from '@app/device/Camera';

import { askForCamera } from './cameraPermission';
import { openFile } from './shots';
import { useBackCamera } from './useBackCamera';

/** iOS counts zoom from its widest lens, and Android from the main one. */
function mainZoomOf({ physicalDevices, zoomLensSwitchFactors }: CameraDevice) {
  const startsWider =
    Platform.OS === 'ios' &&
    physicalDevices.some(lens => lens.type === 'ultra-wide-angle');
  return startsWider
    ? (zoomLensSwitchFactors.find(factor => factor > 1) ?? 1)
    : 1;
}

/** Android fails a zoom that the next one replaces. */
const isOvertaken = ({ message }: Error) =>
  message.includes('OperationCanceledException');

export default function CameraPreview({
  zoom,
  onStart,
  onProblem,
}: PreviewProps) {
  const device = useBackCamera(
    askForCamera,
    ['ultra-wide-angle', 'wide-angle', 'telephoto'],
    onProblem,
  );
  const [isStarted, setIsStarted] = useState(false);
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    quality: 0.85,
  });

  async function shoot() {
    const { filePath } = await output.capturePhotoToFile({}, {});
    return openFile(`file://${filePath}`);
  }

  if (!device) return null;
  const { minZoom, maxZoom } = device;
  const main = mainZoomOf(device);
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      // Android refuses to zoom a camera that has not started.
      zoom={isStarted ? Math.max(minZoom, main * zoom) : undefined}
      orientationSource="device"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsStarted(true);
        onStart({ zooms: zoomsWithin(minZoom / main, maxZoom / main), shoot });
      }}
      onError={error => isOvertaken(error) || onProblem('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
