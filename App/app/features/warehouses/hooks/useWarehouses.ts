import { MAX_PAGE } from '@unbolt/data/route';

import { useRead } from '@app/data/hooks/useRead';

export function useWarehouses() {
  const read = useRead('listWarehouses', { limit: MAX_PAGE });
  const all = read.data?.data ?? [];
  return {
    read,
    all,
    /** Those in use, for a picker. */
    options: all
      .filter(({ archived }) => !archived)
      .map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (id: string) => all.find(warehouse => warehouse.id === id)?.name,
  };
}
