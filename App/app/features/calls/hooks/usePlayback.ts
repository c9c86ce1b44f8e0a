import { useCallback, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useDevice } from '@app/device/Device';
import type { Playback } from '@app/device/Sound';

type Phase = 'paused' | 'loading' | 'playing' | 'failed';

/** A link lasts an hour or so, so each start asks for a new one. */
export function usePlayback(
  fetchUrl: () => Promise<string>,
  expectedS: number,
) {
  const { sound } = useDevice();
  const [phase, setPhase] = useState<Phase>('paused');
  const [positionS, setPositionS] = useState(0);
  const [durationS, setDurationS] = useState(expectedS);
  const [speed, setSpeed] = useState(1);
  const session = useRef<{ playback?: Playback }>(undefined);

  const stop = useCallback((reason: Phase) => {
    session.current?.playback?.close();
    session.current = undefined;
    setPhase(reason);
  }, []);
  useFocusEffect(useCallback(() => () => stop('paused'), [stop]));

  async function start() {
    const started: typeof session.current = {};
    session.current = started;
    setPhase('loading');
    const url = await fetchUrl().catch(() => undefined);
    if (session.current !== started) return;
    if (!url) return stop('failed');
    started.playback = sound.play({
      url,
      fromS: positionS,
      speed,
      onPlaying: isPlaying => setPhase(isPlaying ? 'playing' : 'paused'),
      onProgress(position, duration) {
        setPositionS(position);
        if (Number.isFinite(duration)) setDurationS(duration);
      },
      onEnd() {
        stop('paused');
        setPositionS(0);
      },
      onFailure: () => stop('failed'),
    });
  }

  return {
    phase,
    positionS,
    durationS,
    speed,
    toggle() {
      const playback = session.current?.playback;
      if (phase === 'loading') return stop('paused');
      if (!playback) return start();
      if (phase === 'playing') return playback.pause();
      playback.resume();
      playback.setSpeed(speed);
    },
    seek(seconds: number) {
      setPositionS(seconds);
      session.current?.playback?.seek(seconds);
    },
    changeSpeed(next: number) {
      setSpeed(next);
      if (phase !== 'paused') session.current?.playback?.setSpeed(next);
    },
  };
}
