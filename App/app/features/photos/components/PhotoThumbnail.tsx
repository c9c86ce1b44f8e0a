import Thumbnail, { THUMBNAIL_SIZE } from '@app/components/Thumbnail';
import type { ShownPhoto } from '@app/data/photos/edits';

import PhotoView from './PhotoView';

interface Props {
  photo: ShownPhoto;
  size?: number;
}

export default function PhotoThumbnail({
  photo,
  size = THUMBNAIL_SIZE,
}: Props) {
  return (
    <Thumbnail size={size}>
      <PhotoView
        key={photo.id}
        photo={photo}
        size="thumbnail"
        frame={{ width: size, height: size }}
        fit="cover"
      />
    </Thumbnail>
  );
}
