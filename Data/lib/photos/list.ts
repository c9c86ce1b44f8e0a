import type { Dimensions, Photo, Rotation } from './schema';

export const turned = ({ width, height }: Dimensions, rotation: Rotation) =>
  rotation % 180 ? { width: height, height: width } : { width, height };

// Each of these can be repeated, or applied after somebody else's change, without harm.

export const hasPhoto = (photos: Photo[], photoId: string) =>
  photos.some(photo => photo.id === photoId);

export const withPhoto = (photos: Photo[], photo: Photo) =>
  hasPhoto(photos, photo.id) ? photos : [...photos, photo];

export const withoutPhoto = (photos: Photo[], photoId: string) =>
  photos.filter(photo => photo.id !== photoId);

export const withRotation = (
  photos: Photo[],
  photoId: string,
  rotation: Rotation,
) =>
  photos.map(photo => (photo.id === photoId ? { ...photo, rotation } : photo));

/** Photos that are not named keep their order, after those that are. */
export function withOrder(photos: Photo[], photoIds: readonly string[]) {
  const place = ({ id }: Photo) =>
    photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length;
  return [...photos].sort((a, b) => place(a) - place(b));
}
