import { del, type UseStore } from 'idb-keyval';

import { linkPhoto, unlinkPhoto } from './photoLinks';

/** Gives each file of a store one address, for as long as it is kept. */
export function keptFiles(
  store: UseStore,
  load: (key: string) => Promise<Blob | undefined>,
) {
  const links = new Map<string, Promise<string | undefined>>();
  const linkTo = (key: string) =>
    load(key).then(file => file && linkPhoto(file));

  return {
    async uriOf(key: string) {
      if (!links.has(key)) links.set(key, linkTo(key));
      return links.get(key);
    },

    async remove(key: string) {
      await del(key, store);
      const link = await links.get(key);
      links.delete(key);
      if (link) unlinkPhoto(link);
    },
  };
}
