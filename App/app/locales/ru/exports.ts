import type { stockExports as english } from '../en/exports';
import type { Translation } from '../Translation';

export const stockExports: Translation<typeof english> = {
  title: 'Экспорт',
  formats: { xlsx: 'Excel', csv: 'CSV' },
  list: 'Этот список в {{format}}',
  selection_one: '{{count}} выбранный товар в {{format}}',
  selection_few: '{{count}} выбранных товара в {{format}}',
  selection_many: '{{count}} выбранных товаров в {{format}}',
  selection_other: '{{count}} выбранного товара в {{format}}',
  fileName: 'Товары',
};
