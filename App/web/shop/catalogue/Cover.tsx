import { mdiCarCog } from '@mdi/js';

import type { PublicPhoto } from '@unbolt/data/storefront/shopRoutes';

import Icon from '../Icon';

interface Props {
  photo: PublicPhoto | null;
  /** Its width on the page, as an image's `sizes`. */
  width: string;
  label?: string;
}

export default function Cover({ photo, width, label = '' }: Props) {
  return (
    <span className="cover">
      {photo ? (
        <img
          loading="lazy"
          src={photo.thumbnail}
          srcSet={`${photo.thumbnail} 320w, ${photo.display} 1440w`}
          sizes={width}
          alt={label}
        />
      ) : (
        <Icon path={mdiCarCog} />
      )}
    </span>
  );
}
