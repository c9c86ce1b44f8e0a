import {
  requireFileBytes,
  requireVideoLength,
} from '@unbolt/data/attachments/limits';
import { plainName, withExtension } from '@unbolt/data/attachments/names';
import { newId } from '@unbolt/data/records/record';

import type { OutgoingFile } from '@app/data/messages/Unsent';
import type { ChosenFile } from '@app/device/FilePicker';
import type { Shot } from '@app/device/Shot';
import type { Recording, Videos } from '@app/device/Videos';

export const outgoingPhoto = (shot: Shot, name = ''): OutgoingFile => ({
  id: shot.id,
  type: 'photo',
  name: withExtension(name || 'photo', 'jpg'),
  uri: shot.uri,
  bytes: 0,
  width: shot.width,
  height: shot.height,
  durationS: null,
});

const factsOf = ({ name, uri, bytes }: Recording) => ({
  id: newId(),
  name: plainName(name),
  uri,
  bytes,
  width: null,
  height: null,
  durationS: null,
});

function plainFile(file: Recording): OutgoingFile {
  requireFileBytes(file.bytes);
  return { ...factsOf(file), type: 'file' };
}

/** Its size is checked once it is compressed. One that cannot be read goes as a plain file. */
export async function outgoingVideo(
  videos: Videos,
  file: Recording,
): Promise<OutgoingFile> {
  const durationS = await videos.measure(file.uri).catch(() => undefined);
  if (!durationS) return plainFile(file);
  requireVideoLength(durationS);
  const poster = await videos.posterOf(file.uri).catch(() => undefined);
  return {
    ...factsOf(file),
    type: 'video',
    durationS,
    ...(poster && {
      posterUri: poster.uri,
      width: poster.width,
      height: poster.height,
    }),
  };
}

/** Throws a `Problem` that names the limit which the file is past. */
export async function outgoingFile(videos: Videos, file: ChosenFile) {
  // As a plain file, HEIC would carry the place where it was taken.
  if (/^image\/(jpe?g|png|webp|hei[cf])$/.test(file.mediaType)) {
    return outgoingPhoto(await file.open(), file.name);
  }
  return file.mediaType.startsWith('video/')
    ? outgoingVideo(videos, file)
    : plainFile(file);
}
