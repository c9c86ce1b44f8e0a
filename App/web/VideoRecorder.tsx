import {
  type Camcorder,
  type RecorderProps,
  VIDEO_SIDE,
} from '@app/device/Videos';

import { linkPhoto } from './photoLinks';
import { useCameraStream, wholeParent } from './useCameraStream';

const wanted = {
  audio: true,
  video: { facingMode: 'environment', width: VIDEO_SIDE, height: 720 },
};

function camcorderOf(stream: MediaStream): Camcorder {
  const recorder = new MediaRecorder(stream);
  const stop = () => recorder.stop();
  return {
    stop,
    record: maxSeconds =>
      new Promise(resolve => {
        recorder.start();
        const limit = setTimeout(stop, maxSeconds * 1000);
        // It comes after an error too, with what was recorded until then.
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(limit);
          resolve({
            name: data.type.includes('mp4') ? 'video.mp4' : 'video.webm',
            uri: linkPhoto(data),
            bytes: data.size,
          });
        };
      }),
  };
}

export default function VideoRecorder({ onStart, onProblem }: RecorderProps) {
  const picture = useCameraStream(wanted, {
    onStart: stream => onStart(camcorderOf(stream)),
    onProblem,
  });
  return (
    <video ref={picture} muted playsInline aria-hidden style={wholeParent} />
  );
}
