import type { deals as english } from '../en/deals';
import type { Translation } from '../Translation';

export const deals: Translation<typeof english> = {
  reserve: 'В резерв',
};
