import type { customers as english } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof english> = {
  title: 'Клиенты',
  new: 'Новый клиент',
  edit: 'Изменить клиента',
  pick: 'Выберите клиента',
  search: 'Имя, телефон или автомобиль',
  held: '{{amount}} на балансах',
  empty: 'Клиентов пока нет',
  emptyHint:
    'Добавьте покупателя, чтобы видеть его автомобиль, сделки и баланс в одном месте.',
  filters: { hasBalance: 'С балансом', archived: 'В архиве' },
  fields: {
    name: 'Имя',
    phone: 'Телефон',
    email: 'Почта',
    car: 'Автомобиль',
    note: 'Примечание',
  },
  isArchived: 'Клиент в архиве и не предлагается в новых сделках.',
  call: 'Позвонить',
  write: 'Написать письмо',
  noMailApp: 'На этом устройстве нет почтового приложения.',
  allDeals: 'Все сделки',

  balance: 'Баланс',
  amount: 'Сумма',
  topUpBalance: { title: 'Пополнение баланса', action: 'Пополнить' },
  withdrawBalance: { title: 'Выдача с баланса', action: 'Выдать' },
  ledger: 'Движения по балансу',
  sources: {
    opening: 'Начальный баланс',
    top_up: 'Пополнение',
    withdrawal: 'Выдача',
    payment: 'Оплата сделки №{{number}}',
    refund: 'Возврат по сделке №{{number}}',
  },
  reverse: 'Сторнировать',
  reversalOf: 'Сторно: {{entry}}',
  reverseTitle: 'Сторнировать запись?',
  reverseText:
    '{{entry}}, {{amount}}. В балансе и кассовой книге появятся обратные записи с сегодняшней датой.',
};
