import type { search as english } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof english> = {
  byNumber: 'Номер',
  byWords: 'Название',
  advanced: 'Фильтры',
  advancedTitle: 'Расширенный поиск',
  byNumberField: 'Артикул, OEM или кросс-номер',
  byWordsField: 'Артикул, название или номер',
  find: 'Найти',
  reset: 'Сбросить фильтры',
  nothing: 'Ничего не найдено',
  checkCode: 'Проверьте код и попробуйте снова.',
  wholeNumberHint: 'Введите номер целиком. Пробелы, точки и дефисы не важны.',
  fewerWordsHint: 'Попробуйте ввести меньше слов или сократить их.',
  noneFitsHint: 'Под эти фильтры не подходит ни одна деталь.',
  tryWords: 'Искать по части',
  pickOne: 'Выберите карточку',
  match: 'Совпадение',
  filters: {
    name: 'Название',
    number: 'Номер производителя',
    car: 'Автомобиль',
    noShelf: 'Без полки',
    noPhoto: 'Без фото',
    deleted: 'Только удалённые',
    inYard: 'В наличии и в резерве',
  },
  added: {
    on: 'Добавлены {{from}}',
    from: 'Добавлены с {{from}}',
    to: 'Добавлены по {{to}}',
    between: 'Добавлены {{from}} – {{to}}',
  },
  reasons: {
    article: 'Артикул',
    oem: 'OEM-номер',
    cross: 'Кросс-номер',
    name: 'Название',
    car: 'Автомобиль',
    shelf: 'Полка',
  },
};
