import { derivedId } from '@unbolt/data/imports/Importer';
import { Unreadable } from '@unbolt/data/imports/notes';
import { requirePhotoBytes } from '@unbolt/data/photos/file';
import type { Photo } from '@unbolt/data/photos/schema';
import { Problem } from '@unbolt/data/Problem';

import type { Services } from '../../Services';
import { storePhoto } from '../photos/storePhoto';
import type { ImportedRow } from './rows';

const TIMEOUT_MS = 30_000;

function reasonOf({ document: { code } }: Problem): Unreadable {
  if (code === 'private_address') return new Unreadable('link_private');
  const isTooLarge =
    code === 'photo_too_large' || code === 'photo_too_many_pixels';
  return new Unreadable(isTooLarge ? 'link_too_large' : 'link_not_photo');
}

async function download(
  { outbound }: Services,
  link: string,
  stopping: AbortSignal,
) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  stopping.addEventListener('abort', abort, { signal: attempt.signal });
  try {
    stopping.throwIfAborted();
    const { ok, status, body } = await outbound.fetch(link, {
      signal: attempt.signal,
      headers: { accept: 'image/jpeg, image/png, image/webp' },
    });
    if (!ok || !body) return new Unreadable('link_refused', status);
    const chunks: Uint8Array[] = [];
    let bytes = 0;
    for await (const chunk of body as AsyncIterable<Uint8Array>) {
      requirePhotoBytes((bytes += chunk.length));
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    stopping.throwIfAborted();
    const problem = [error, (error as Error).cause].find(
      each => each instanceof Problem,
    );
    return problem ? reasonOf(problem) : new Unreadable('link_unreachable');
  } finally {
    clearTimeout(timer);
    abort();
  }
}

/** A card's link always gives the same id, so a second fetch cannot add the photo twice. */
export async function fetchPhoto(
  services: Services,
  { companyId, recordId }: ImportedRow,
  link: string,
  stopping: AbortSignal,
): Promise<Photo | Unreadable> {
  const file = await download(services, link, stopping);
  if (file instanceof Unreadable) return file;
  const id = derivedId(companyId, `${recordId} ${link}`);
  try {
    return {
      id,
      rotation: 0,
      ...(await storePhoto(services.media, companyId, id, file)),
    };
  } catch (error) {
    if (error instanceof Problem) return reasonOf(error);
    throw error;
  }
}
