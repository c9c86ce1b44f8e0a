import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CameraProblem, ViewfinderProps } from '@app/device/Scanner';

import { askForCamera } from './cameraPermission';

// One array for good: a new one would make the hook rebuild the camera's session.
const barcodeFormats: TargetBarcodeFormat[] = [
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'upc-a',
  'qr-code',
  'data-matrix',
];

async function findCamera(): Promise<CameraDevice | CameraProblem> {
  const permission = await askForCamera();
  if (permission !== 'granted') return permission;
  return (await getDefaultCameraDevice('back')) ?? 'missing';
}

export default function Viewfinder({
  torch,
  onStart,
  onFrame,
  onProblem,
}: ViewfinderProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const onFound = useEffectEvent((found: CameraDevice | CameraProblem) =>
    typeof found === 'string' ? onProblem(found) : setDevice(found),
  );
  useEffect(() => {
    findCamera().then(
      found => onFound(found),
      () => onFound('failed'),
    );
  }, []);

  const onError = () => onProblem('failed');
  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: barcodes =>
      onFrame(barcodes.flatMap(barcode => barcode.rawValue ?? [])),
    onError,
  });

  return (
    device && (
      <Camera
        isActive
        device={device}
        outputs={[output]}
        torchMode={torch}
        // Android's default surface ignores rounded corners and scrolling.
        implementationMode="compatible"
        allowHapticsAndSystemSoundsPlayback
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onStarted={() => onStart({ hasTorch: device.hasTorch })}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
