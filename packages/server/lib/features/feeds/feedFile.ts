import type { Company } from '@unbolt/data/companies/schema';
import type { Feed } from '@unbolt/data/feeds/schema';
import type { Rotation } from '@unbolt/data/photos/schema';
import { cataloguePath, chatPath } from '@unbolt/data/storefront/paths';
import { formats } from '@unbolt/integration-feeds/formats';
import { escaped } from '@unbolt/integration-feeds/xml';

import type { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { fileName } from '../photos/publicPhotos';
import { findShop } from '../storefront/shops';
import { partPhotos } from './partPhotos';
import { publishedParts } from './publishedParts';

interface PartPhotos {
  id: string;
  photoIds: string[];
  rotations: Rotation[];
}

/** Neither joins nor measures its texts, each of which costs as much as encoding them. */
function utf8Encoder() {
  let room = Buffer.alloc(0);
  return (texts: string[]) => {
    const mostBytes = texts.reduce((sum, text) => sum + text.length * 3, 0);
    if (room.length < mostBytes) room = Buffer.alloc(mostBytes * 2);
    let end = 0;
    for (const text of texts) end += room.write(text, end);
    return Buffer.from(room.subarray(0, end));
  };
}

/** The foot is written only after the last part, so a file that fails midway is not XML. */
export async function* feedFile(
  { publicUrl, clock }: Services,
  data: CompanyData,
  { name, legalName, currency }: Company,
  feed: Feed,
) {
  const origin = publicUrl();
  const photoOrigin = escaped(origin);
  const shop = await findShop(data);
  const url =
    shop && origin + (shop.hasCatalogue ? cataloguePath : chatPath)(shop.slug);
  const seller = { name, legalName, currency, url };
  const format = formats[feed.marketplace](feed, seller, clock.now());
  function photoUrlsOf({ id, photoIds, rotations }: PartPhotos) {
    const path = partPhotos.folderOf(
      { id, companyId: data.companyId },
      'display',
    );
    // Joining makes one flat string, which each address then copies at once.
    const folder = [photoOrigin, path].join('');
    return photoIds.map(
      (photoId, index) =>
        folder + fileName({ id: photoId, rotation: rotations[index] ?? 0 }),
    );
  }
  const encode = utf8Encoder();

  yield format.head;
  for await (const parts of publishedParts(data, feed)) {
    const texts: string[] = [];
    for (const part of parts)
      texts.push(...format.part(part, photoUrlsOf(part)));
    yield encode(texts);
  }
  yield format.foot;
}
