import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraVideoOutput,
  CommonResolutions,
  type Recorder,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { Camcorder, RecorderProps } from '@app/device/Videos';

import { askForCamcorder } from './cameraPermission';
import { fileAt } from './fileAt';
import { useBackCamera } from './useBackCamera';

function camcorderOf(output: CameraVideoOutput): Camcorder {
  let started: Promise<Recorder> | undefined;
  return {
    record: maxDuration =>
      new Promise<string>((resolve, reject) => {
        started = output
          .createRecorder({ maxDuration })
          .then(async recorder => {
            await recorder.startRecording(resolve, reject);
            return recorder;
          });
        started.catch(reject);
      }).then(path => ({ name: 'video.mp4', ...fileAt(path) })),

    // A failure reaches whoever waits for the recording.
    stop: () =>
      started?.then(recorder => recorder.stopRecording()).catch(() => {}),
  };
}

export default function VideoRecorder({ onStart, onProblem }: RecorderProps) {
  const device = useBackCamera(askForCamcorder, ['wide-angle'], onProblem);
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    enableAudio: true,
    fileType: 'mp4',
  });

  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      orientationSource="device"
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onStart(camcorderOf(output))}
      onError={() => onProblem('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
