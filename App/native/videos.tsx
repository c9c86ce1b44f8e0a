import { StyleSheet } from 'react-native';
import { getVideoMetaData, Video as Compressor } from 'react-native-compressor';
import { createThumbnail } from 'react-native-create-thumbnail';
import Video from 'react-native-video';

import { VIDEO_BITRATE, VIDEO_SIDE, type Videos } from '@app/device/Videos';

import { fileAt } from './fileAt';
import { openFile } from './shots';
import VideoRecorder from './VideoRecorder';

export const videos: Videos = {
  Player: ({ uri, onError }) => (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ),

  Recorder: VideoRecorder,

  measure: async uri => (await getVideoMetaData(uri)).duration,

  async posterOf(url) {
    const { path } = await createThumbnail({
      url,
      maxWidth: VIDEO_SIDE,
      maxHeight: VIDEO_SIDE,
    });
    return openFile(fileAt(path).uri);
  },

  async compress(uri, { signal, onProgress }) {
    const path = await Compressor.compress(
      uri,
      {
        compressionMethod: 'manual',
        maxSize: VIDEO_SIDE,
        bitrate: VIDEO_BITRATE,
        getCancellationId: id =>
          signal.addEventListener('abort', () =>
            Compressor.cancelCompression(id),
          ),
      },
      onProgress,
    );
    return fileAt(path);
  },
};
