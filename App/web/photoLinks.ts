const photos = new Map<string, Blob>();

/** An address for a photo in memory, or for any other file. */
export function linkPhoto(photo: Blob): string {
  const uri = URL.createObjectURL(photo);
  photos.set(uri, photo);
  return uri;
}

export function unlinkPhoto(uri: string): void {
  photos.delete(uri);
  URL.revokeObjectURL(uri);
}

/** A linked photo is not fetched, because the browser's Back breaks a `fetch` off. */
export const blobAt = async (uri: string) =>
  photos.get(uri) ?? (await fetch(uri)).blob();

export const readPhoto = async (uri: string) =>
  (await blobAt(uri)).arrayBuffer();
