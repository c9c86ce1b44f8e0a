import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Настройки',
  more: 'Ещё',
  profile: 'Профиль',
  name: 'Имя',
  email: 'Почта',
  phone: 'Телефон',
  role: 'Роль',
  company: 'Компания',
  companyName: 'Название',
  timeZone: 'Часовой пояс',
  currency: 'Валюта',
  details: 'Реквизиты',
  detailsHint: 'Название, адрес, банк и условия гарантии',
  onPapers: 'В счетах и товарных чеках',
  fields: {
    name: 'Название компании',
    legalName: 'Юридическое название',
    taxId: 'ИНН',
    address: 'Адрес',
    phone: 'Телефон',
    bankDetails: 'Банковские реквизиты',
    warrantyText: 'Условия гарантии',
  },
  sections: 'Разделы',
  sectionsHint:
    'Выключенный раздел скрыт от всех сотрудников. Его данные сохраняются.',
  buyers: 'Связь с покупателями',
  device: 'Это устройство',
  language: 'Язык',
  appearance: 'Оформление',
  automatic: 'Как в системе',
  light: 'Светлое',
  dark: 'Тёмное',
};
