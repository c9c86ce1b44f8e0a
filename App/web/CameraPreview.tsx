import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type PreviewProps, zoomsWithin } from '@app/device/Camera';
import { SHOT_SIDE } from '@app/device/Shot';

import { shotOf } from './shots';
import { onTurn } from './turns';
import { useCameraStream, wholeParent } from './useCameraStream';

declare global {
  interface MediaTrackCapabilities {
    zoom?: { min: number; max: number };
  }
  interface MediaTrackConstraintSet {
    zoom?: number;
  }
}

/** A phone counts its zoom from 1, or from 0.5, and a webcam often from 100. */
function zoomRange(track: MediaStreamTrack) {
  const { min, max } = track.getCapabilities().zoom ?? { min: 1, max: 1 };
  return { min, max, main: Math.max(min, 1) };
}

const wanted = {
  video: {
    facingMode: 'environment',
    width: SHOT_SIDE,
    height: SHOT_SIDE * 0.75,
  },
};

export default function CameraPreview({ zoom, ...props }: PreviewProps) {
  const turn = useRef(0);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const onProblem = useEffectEvent(props.onProblem);

  useEffect(() => onTurn(degrees => (turn.current = degrees)), []);

  const picture = useCameraStream(wanted, {
    onProblem: props.onProblem,
    onStart(stream, video) {
      const opened = stream.getVideoTracks()[0] as MediaStreamTrack;
      const { min, max, main } = zoomRange(opened);
      if (max > min) setTrack(opened);
      props.onStart({
        zooms: zoomsWithin(min / main, max / main),
        shoot: () => shotOf(video, -turn.current),
      });
    },
  });

  useEffect(() => {
    if (!track) return;
    const { min, main } = zoomRange(track);
    track
      .applyConstraints({ advanced: [{ zoom: Math.max(min, main * zoom) }] })
      .catch(() => onProblem('failed'));
  }, [track, zoom]);

  return (
    <video ref={picture} muted playsInline aria-hidden style={wholeParent} />
  );
}
