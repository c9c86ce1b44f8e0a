import { mdiCarCog } from '@mdi/js';

import type { OfferRow } from '@unbolt/data/storefront/schema';

import Thumbnail from '@app/components/Thumbnail';
import PhotoThumbnail from '@app/features/photos/components/PhotoThumbnail';

export default function OfferCover({
  offer,
  size,
}: {
  offer: OfferRow;
  size?: number;
}) {
  return offer.cover ? (
    <PhotoThumbnail photo={offer.cover} size={size} />
  ) : (
    <Thumbnail icon={mdiCarCog} size={size} />
  );
}
