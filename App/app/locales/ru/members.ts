import type { members as english } from '../en/members';
import type { Translation } from '../Translation';

export const members: Translation<typeof english> = {
  pick: 'Выберите сотрудника',
  search: 'Имя',
  nobodyElse: 'Больше некого выбрать',
};
