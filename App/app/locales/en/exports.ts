export const stockExports = {
  title: 'Export',
  formats: { xlsx: 'Excel', csv: 'CSV' },
  list: 'This list to {{format}}',
  selection_one: '{{count}} selected part to {{format}}',
  selection_other: '{{count}} selected parts to {{format}}',
  fileName: 'Stock',
};
