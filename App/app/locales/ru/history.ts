import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  title: 'История',
  actions: {
    created: 'Карточка создана',
    edited: 'Изменено',
    deleted: 'Карточка удалена',
    restored: 'Карточка восстановлена',
    reserved: 'Товар зарезервирован',
    released: 'Товар снова в наличии',
    returned: 'Возвращён покупателем',
    sold: 'Товар выдан',
    written_off: 'Товар списан',
    transferred: 'Товар перемещён',
    photo_added: 'Добавлено фото',
    photo_removed: 'Удалено фото',
  },
};
