import {
  BlobSource,
  BufferTarget,
  Conversion,
  type ConversionVideoOptions,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  WEBM,
} from 'mediabunny';

import { MAX_FILE_BYTES } from '@unbolt/data/attachments/limits';

import { VIDEO_BITRATE, VIDEO_SIDE, type Watcher } from '@app/device/Videos';

async function open(file: Blob) {
  const input = new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw new Error('The file has no picture.');
  return { input, picture };
}

/** From its frames: a browser's own recording does not state its length. */
export const secondsOf = async (file: Blob) =>
  (await open(file)).input.computeDuration();

async function convert(
  input: Input,
  video: ConversionVideoOptions,
  { signal, onProgress }: Watcher,
) {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'all',
    video,
    // Leaves the location behind.
    tags: {},
    showWarnings: false,
  });
  // It would go on without a track that this browser has no codec for.
  if (conversion.discardedTracks.length > 0) return undefined;
  signal.throwIfAborted();
  const cancel = () => void conversion.cancel();
  signal.addEventListener('abort', cancel);
  conversion.onProgress = onProgress;
  await conversion
    .execute()
    .finally(() => signal.removeEventListener('abort', cancel));
  return new Blob([target.buffer ?? ''], { type: 'video/mp4' });
}

/** As H.264, which every phone plays. One that is small already is only repacked. */
export async function compressed(file: Blob, watcher: Watcher) {
  const { input, picture } = await open(file);
  const width = await picture.getDisplayWidth();
  const height = await picture.getDisplayHeight();
  const scale = Math.min(1, VIDEO_SIDE / Math.max(width, height));
  const even = (side: number) => 2 * Math.round((side * scale) / 2);
  const bitrate = (8 * file.size) / (await input.computeDuration());
  const isSmall =
    bitrate <= VIDEO_BITRATE && (await picture.getCodec()) === 'avc';

  const shrunk: ConversionVideoOptions = {
    codec: 'avc',
    width: even(width),
    height: even(height),
    fit: 'fill',
    quality: new Quality({
      bitrate: Math.ceil(Math.min(VIDEO_BITRATE, 2 * bitrate)),
    }),
  };
  const smaller = isSmall ? undefined : await convert(input, shrunk, watcher);
  if (smaller || file.size > MAX_FILE_BYTES) return smaller;
  return convert(input, {}, watcher);
}
