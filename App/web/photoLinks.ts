const photos = new Map<string, Blob>();

/** An address for a photo in memory. */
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
export async function readPhoto(uri: string): Promise<ArrayBuffer> {
  const photo = photos.get(uri) ?? (await fetch(uri));
  return photo.arrayBuffer();
}
