import type { TFunction } from 'i18next';

import type { StockDocument } from '@unbolt/data/documents/schema';

/** "Return #12". One made offline has no number until the server gives it one. */
export const documentTitle = (
  { type, number }: StockDocument,
  t: TFunction,
) => {
  const name = t(`documents.types.${type}.name`);
  return number ? t('documents.numbered', { name, number }) : name;
};
