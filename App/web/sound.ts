import type { Sound } from '@app/device/Sound';

import SeekBar from './SeekBar';

export const sound: Sound = {
  SeekBar,
  play({ url, fromS, speed, ...listener }) {
    const audio = new Audio(url);
    const closing = new AbortController();
    const on = (name: keyof HTMLMediaElementEventMap, hear: () => void) =>
      audio.addEventListener(name, hear, { signal: closing.signal });
    const resume = () =>
      void audio.play().catch(({ name }: DOMException) => {
        // A pause that comes before the sound starts aborts the start.
        if (name !== 'AbortError' && !closing.signal.aborted)
          listener.onFailure();
      });

    on('playing', () => listener.onPlaying(true));
    on('pause', () => listener.onPlaying(false));
    on('timeupdate', () =>
      listener.onProgress(audio.currentTime, audio.duration),
    );
    on('ended', listener.onEnd);
    on('error', listener.onFailure);
    audio.currentTime = fromS;
    audio.playbackRate = speed;
    resume();

    return {
      resume,
      pause: () => audio.pause(),
      seek: seconds => void (audio.currentTime = seconds),
      setSpeed: rate => void (audio.playbackRate = rate),
      close() {
        closing.abort();
        audio.removeAttribute('src');
        audio.load();
      },
    };
  },
};
