import * as z from 'zod';

import { id } from '../fields';
import { itemFilterFields, itemOrderFields } from '../items/filters';
import { MAX_BULK_ITEMS } from '../items/schema';
import { fileRoute, mediaTypes } from '../route';

const exportAs = (format: 'csv' | 'xlsx') => ({
  ...fileRoute({
    path: `/exports/stock.${format}`,
    summary: `A list of parts as ${format.toUpperCase()}, in the columns that an import reads`,
    access: 'stock.manage',
    mediaType: mediaTypes[format],
    input: {
      mode: z.enum(['advanced', 'number']).default('advanced'),
      ...itemFilterFields,
      ...itemOrderFields,
      itemIds: z
        .array(id)
        .min(1)
        .max(MAX_BULK_ITEMS)
        .optional()
        .describe('Just these parts, in this order, whatever the filters.'),
    },
  }),
  // It changes nothing, but a selection is too long for a URL.
  method: 'POST' as const,
});

export const exportRoutes = {
  exportCsv: exportAs('csv'),
  exportXlsx: exportAs('xlsx'),
};
