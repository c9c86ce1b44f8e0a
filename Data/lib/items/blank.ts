import type { Item, ItemFields } from './schema';

export const blankItemFields: Omit<ItemFields, 'warehouseId'> = {
  name: '',
  oemNumber: '',
  crossNumbers: [],
  maker: '',
  marking: '',
  condition: 'used',
  side: null,
  frontRear: null,
  applicability: [],
  donorId: null,
  shelfId: null,
  price: 0,
  cost: 0,
  installPrice: 0,
  marketplacePrices: {},
  textBlock: '',
  exportGroup: '',
};

/** How every part starts, whether it is typed in or copied from another. */
export const newItemState = {
  status: 'in_stock',
  deleted: false,
  lastShelfId: null,
  dealId: null,
  dealNumber: null,
  photos: [],
  intakeId: null,
  takenInBy: null,
  labelPrinted: false,
  isImported: false,
  sharedCode: null,
} satisfies Partial<Item>;
