import type { Dimensions, PhotoSize } from '@unbolt/data/photos/schema';

import type { ShownPhoto } from '@app/data/photos/edits';
import type { PictureProps } from '@app/device/Pictures';

import { usePhotoUri } from '../hooks/usePhotoUri';
import FramedPicture from './FramedPicture';

interface Props {
  photo: ShownPhoto;
  size: PhotoSize;
  frame: Dimensions;
  fit: PictureProps['fit'];
}

/** A card's photo, sent or waiting. Give it the photo's id for a key. */
export default function PhotoView({ photo, size, ...framing }: Props) {
  return (
    <FramedPicture
      {...framing}
      uri={usePhotoUri(photo, size)}
      cacheKey={photo.upload?.id ?? `${photo.id}-${size}`}
      rotation={photo.rotation}
    />
  );
}
