import { sql, type SqlBool } from 'kysely';

import type { Photo } from '@unbolt/data/photos/schema';
import { kitCardSchema, kitSchema } from '@unbolt/data/storefront/shopRoutes';

import type { CompanyData } from '../../records/CompanyData';
import { publicPhotos } from '../photos/publicPhotos';
import {
  type AssembledKit,
  assembleKits,
  isComplete,
  matchingOffers,
} from './offers';
import { findShop } from './shops';

export const offersOnSale = (data: CompanyData, q?: string) =>
  matchingOffers(data, q)
    .where(sql<SqlBool>`published and not archived`)
    .where(isComplete);

export async function findKitOnSale(data: CompanyData, id: string) {
  const offers = await offersOnSale(data).where('id', '=', id).execute();
  return (await assembleKits(data, offers)).at(0);
}

export const kitPhotos = publicPhotos('kits', async (data, id) => {
  if (!(await findShop(data))?.hasCatalogue) return [];
  return (await findKitOnSale(data, id))?.photos ?? [];
});

const linksOf = ({ offer }: AssembledKit, photo?: Photo) =>
  photo
    ? {
        thumbnail: kitPhotos.pathOf(offer, photo, 'thumbnail'),
        display: kitPhotos.pathOf(offer, photo, 'display'),
      }
    : null;

export const publicCardOf = (kit: AssembledKit) =>
  kitCardSchema.parse({
    ...kit.offer,
    car: kit.donor,
    cover: linksOf(kit, kit.photos[0]),
    partsTotal: kit.partsTotal,
    partCount: kit.parts.length,
  });

export const publicKitOf = (kit: AssembledKit) =>
  kitSchema.parse({
    ...kit.offer,
    ...publicCardOf(kit),
    photos: kit.photos.map(photo => linksOf(kit, photo)),
    parts: kit.parts.map(part => ({
      ...part,
      cover: linksOf(kit, part.photos[0]),
    })),
  });
