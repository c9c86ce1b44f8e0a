import { useEffect, useEffectEvent, useRef } from 'react';

import type { CameraProblem, ViewfinderProps } from '@app/device/Scanner';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

/** Decoding shares the page's thread, so it rests between frames. */
const REST_MS = 100;

const problemsByError: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

export default function Viewfinder({ torch, ...props }: ViewfinderProps) {
  const picture = useRef<HTMLVideoElement>(null);
  const camera = useRef<MediaStreamTrack>(undefined);
  const onStart = useEffectEvent(props.onStart);
  const onFrame = useEffectEvent(props.onFrame);
  const onProblem = useEffectEvent(props.onProblem);

  useEffect(() => {
    let isWanted = true;
    let track: MediaStreamTrack | undefined;

    async function watch(video: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280, height: 720 },
      });
      [track] = stream.getVideoTracks();
      if (!isWanted) return;
      camera.current = track;
      video.srcObject = stream;
      const [detector] = await Promise.all([
        import('./barcodes').then(({ loadDetector }) => loadDetector()),
        video.play(),
      ]);
      onStart({ hasTorch: Boolean(track?.getCapabilities().torch) });
      while (isWanted) {
        const barcodes = await detector.detect(video);
        if (isWanted) onFrame(barcodes.map(({ rawValue }) => rawValue));
        await new Promise(resolve => setTimeout(resolve, REST_MS));
        if (!stream.active) throw new Error('The camera was taken away.');
      }
    }

    if (!window.isSecureContext) {
      onProblem('insecure');
    } else if (picture.current) {
      watch(picture.current)
        .catch((error: Error) => {
          if (isWanted) onProblem(problemsByError[error.name] ?? 'failed');
        })
        .finally(() => track?.stop());
    }
    return () => {
      isWanted = false;
      track?.stop();
    };
  }, []);

  useEffect(() => {
    if (!torch) return;
    camera.current
      ?.applyConstraints({ advanced: [{ torch: torch === 'on' }] })
      .catch(() => onProblem('failed'));
  }, [torch]);

  return <video ref={picture} muted playsInline aria-hidden style={fill} />;
}

const fill = { width: '100%', height: '100%', objectFit: 'cover' } as const;
