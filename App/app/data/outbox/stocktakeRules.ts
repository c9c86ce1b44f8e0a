import type { Shelf } from '@unbolt/data/warehouses/schema';

// None is marked `isStep`, or the next scan would replace a refused one.
const onShelf = { patch: () => ({}), title: ({ code }: Shelf) => code };

export const stocktakeRules = {
  beginStocktake: onShelf,
  addScans: onShelf,
  undoScan: onShelf,
  closeStocktake: {
    ...onShelf,
    patch: (_: object, { now }: { now: string }) => ({ countedAt: now }),
  },
};
