import type { home as english } from '../en/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof english> = {
  title: 'Главная',
  search: 'Артикул или код полки',
  noCode: 'Артикула или полки «{{code}}» нет.',
  searchStock: 'Искать по названиям и номерам',
  revenue: 'Выручка сегодня',
  deals: 'Сделки',
  newItems: 'Новые товары',
  recent: 'Недавно открытые',
};
