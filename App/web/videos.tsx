import type { Videos } from '@app/device/Videos';

import { blobAt, linkPhoto } from './photoLinks';
import { shotOf } from './shots';
import { wholeParent } from './useCameraStream';
import VideoRecorder from './VideoRecorder';

const POSTER_AT_S = 0.1;

const tools = () => import('./videoFiles');

export const videos: Videos = {
  Player: ({ uri, hasPicture, onError }) => (
    <video
      src={uri}
      controls
      autoPlay
      playsInline
      onError={onError}
      // Without the picture's codec a browser would play just the sound.
      onLoadedMetadata={({ currentTarget }) =>
        hasPicture && currentTarget.videoWidth === 0 && onError()
      }
      style={wholeParent}
    />
  ),

  Recorder: VideoRecorder,

  measure: async uri => (await tools()).secondsOf(await blobAt(uri)),

  async posterOf(uri) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = POSTER_AT_S);
      video.onseeked = resolve;
      video.onerror = reject;
      video.muted = video.playsInline = true;
      video.src = uri;
      video.load();
    });
    return shotOf(video);
  },

  async compress(uri, watcher) {
    const file = await (await tools()).compressed(await blobAt(uri), watcher);
    return file && { uri: linkPhoto(file), bytes: file.size };
  },
};
