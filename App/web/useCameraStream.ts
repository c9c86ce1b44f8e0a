import { useEffect, useEffectEvent, useRef } from 'react';

import type { CameraProblem } from '@app/device/Scanner';

export const wholeParent = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

function problemOf({ name }: Error) {
  if (!window.isSecureContext) return 'insecure';
  if (name === 'NotAllowedError') return 'denied';
  return name === 'NotFoundError' ? 'missing' : 'failed';
}

/** Holds the camera while mounted, and shows it in the `video` that takes the returned ref. */
export function useCameraStream(
  wanted: MediaStreamConstraints,
  listeners: {
    onStart(stream: MediaStream, video: HTMLVideoElement): void;
    onProblem(problem: CameraProblem): void;
  },
) {
  const picture = useRef<HTMLVideoElement>(null);
  const onStart = useEffectEvent(listeners.onStart);
  const onProblem = useEffectEvent(listeners.onProblem);

  useEffect(() => {
    let isWanted = true;
    let tracks: MediaStreamTrack[] = [];
    const close = () => tracks.forEach(track => track.stop());

    async function start(video: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia(wanted);
      tracks = stream.getTracks();
      if (!isWanted) return close();
      for (const track of tracks) track.onended = () => onProblem('failed');
      video.srcObject = stream;
      await video.play();
      onStart(stream, video);
    }

    start(picture.current as HTMLVideoElement).catch(
      (error: Error) => isWanted && onProblem(problemOf(error)),
    );
    return () => {
      isWanted = false;
      close();
    };
  }, [wanted]);

  return picture;
}
