import { createSound } from 'react-native-nitro-sound';

import { reportFault } from '@app/data/faults';
import type { Sound } from '@app/device/Sound';

import SeekBar from './SeekBar';

const PROGRESS_EVERY_S = 0.25;

export const sound: Sound = {
  SeekBar,
  play({ url, fromS, speed, ...listener }) {
    const player = createSound();
    let isClosed = false;
    let lastOrder: Promise<unknown> = Promise.resolve();
    // The library refuses any order until its player has started, so they go in turn.
    function order(...steps: (() => unknown)[]) {
      lastOrder = steps
        .reduce((done, step) => done.then(() => isClosed || step()), lastOrder)
        .catch(() => isClosed || listener.onFailure());
    }

    player.setSubscriptionDuration(PROGRESS_EVERY_S);
    player.addPlayBackListener(({ currentPosition, duration }) => {
      if (!isClosed)
        listener.onProgress(currentPosition / 1000, duration / 1000);
    });
    player.addPlaybackEndListener(() => order(listener.onEnd));
    order(
      () => player.startPlayer(url),
      () => fromS > 0 && player.seekToPlayer(fromS * 1000),
      () => speed !== 1 && player.setPlaybackSpeed(speed),
      () => listener.onPlaying(true),
    );

    return {
      pause: () => order(player.pausePlayer, () => listener.onPlaying(false)),
      resume: () => order(player.resumePlayer, () => listener.onPlaying(true)),
      seek: seconds => order(() => player.seekToPlayer(seconds * 1000)),
      setSpeed: rate => order(() => player.setPlaybackSpeed(rate)),
      close() {
        isClosed = true;
        player.removePlayBackListener();
        player.removePlaybackEndListener();
        lastOrder.then(() => player.stopPlayer()).catch(reportFault);
      },
    };
  },
};
