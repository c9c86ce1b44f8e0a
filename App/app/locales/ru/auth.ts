import type { auth as english } from '../en/auth';
import type { Translation } from '../Translation';

export const auth: Translation<typeof english> = {
  tagline: 'Склад, продажи и работа команды вашей разборки',
  server: 'Адрес сервера',
  login: 'Почта или телефон',
  password: 'Пароль',
  show: 'Показать введённое',
  hide: 'Скрыть введённое',
  signIn: 'Войти',
  expired: 'Чтобы продолжить, войдите снова.',
  signOut: 'Выйти',
  signOutTitle: 'Выйти из аккаунта?',
  signOutText: 'Чтобы вернуться, понадобится пароль.',
  choose: {
    title: 'Выберите компанию',
    hint: 'Переключиться можно в любой момент на главной.',
  },
  none: {
    title: 'Пока нет компании',
    hint: 'Попросите руководителя добавить вас и войдите снова.',
  },
  roles: {
    owner: 'Владелец',
    manager: 'Руководитель',
    warehouse: 'Кладовщик',
    sales: 'Продавец',
  },
};
