import { DAY_MS } from '@unbolt/data/days';

import type { MediaStore } from '../media/MediaStore';

/**
 * Each database keeps one sign in the store for each company, named after its
 * last clean-up. A copy of a database, however it was made, soon has another.
 */

/** A database whose sign is this old is taken to be gone. */
const SILENCE_MS = 180 * DAY_MS;

// Outside the company's folder, so that no backup carries a sign to another store.
const folderOf = (companyId: string) => `used-by/${companyId}`;

const keyOf = (companyId: string, beganAt: string) =>
  `${folderOf(companyId)}/${Date.parse(beganAt)}`;

export const takeSignDown = (
  media: MediaStore,
  companyId: string,
  beganAt: string,
) => media.remove(keyOf(companyId, beganAt));

/** Puts this database's sign up, and says whether another keeps the company's files here too. */
export async function putSignUp(
  media: MediaStore,
  companyId: string,
  beganAt: string,
): Promise<{ isShared: boolean }> {
  const own = keyOf(companyId, beganAt);
  await media.add(own, Buffer.from(beganAt));
  let isShared = false;
  for await (const key of media.list(folderOf(companyId))) {
    const ageMs = Date.parse(beganAt) - Number(key.split('/').at(-1));
    if (key !== own && ageMs < SILENCE_MS) isShared = true;
  }
  return { isShared };
}
