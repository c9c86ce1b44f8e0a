import Thumbnail from '@app/components/Thumbnail';

import { type CardWithPhotos, usePhotos } from '../hooks/usePhotos';
import PhotoThumbnail from './PhotoThumbnail';

interface Props {
  card: CardWithPhotos;
  /** For a card without photos. */
  icon: string;
  size?: number;
}

export default function CardThumbnail({ card, icon, size }: Props) {
  const [cover] = usePhotos(card);
  return cover ? (
    <PhotoThumbnail photo={cover} size={size} />
  ) : (
    <Thumbnail icon={icon} size={size} />
  );
}
