import type { scan as english } from '../en/scan';
import type { Translation } from '../Translation';

export const scan: Translation<typeof english> = {
  pickPart: 'Добавить запчасть',
};
