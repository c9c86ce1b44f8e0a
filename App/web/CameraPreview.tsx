import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type PreviewProps, zoomsWithin } from '@app/device/Camera';
import { SHOT_SIDE } from '@app/device/Shot';

import { shotOf } from './shots';
import { onTurn } from './turns';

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

function problemOf({ name }: Error) {
  if (!window.isSecureContext) return 'insecure';
  if (name === 'NotAllowedError') return 'denied';
  return name === 'NotFoundError' ? 'missing' : 'failed';
}

export default function CameraPreview({ zoom, ...props }: PreviewProps) {
  const picture = useRef<HTMLVideoElement>(null);
  const turn = useRef(0);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const onStart = useEffectEvent(props.onStart);
  const onProblem = useEffectEvent(props.onProblem);

  useEffect(() => onTurn(degrees => (turn.current = degrees)), []);

  useEffect(() => {
    let isWanted = true;
    let opened: MediaStreamTrack | undefined;

    async function start(video: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: {
          facingMode: 'environment',
          width: SHOT_SIDE,
          height: SHOT_SIDE * 0.75,
        },
      });
      opened = stream.getVideoTracks()[0] as MediaStreamTrack;
      if (!isWanted) return opened.stop();
      opened.onended = () => onProblem('failed');
      video.srcObject = stream;
      await video.play();
      const { min, max, main } = zoomRange(opened);
      if (max > min) setTrack(opened);
      onStart({
        zooms: zoomsWithin(min / main, max / main),
        shoot: () => shotOf(video, -turn.current),
      });
    }

    start(picture.current as HTMLVideoElement).catch(
      (error: Error) => isWanted && onProblem(problemOf(error)),
    );
    return () => {
      isWanted = false;
      opened?.stop();
    };
  }, []);

  useEffect(() => {
    if (!track) return;
    const { min, main } = zoomRange(track);
    track
      .applyConstraints({ advanced: [{ zoom: Math.max(min, main * zoom) }] })
      .catch(() => onProblem('failed'));
  }, [track, zoom]);

  return <video ref={picture} muted playsInline aria-hidden style={whole} />;
}

const whole = { position: 'absolute', width: '100%', height: '100%' } as const;
