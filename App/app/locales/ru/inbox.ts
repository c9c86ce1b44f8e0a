import type { inbox as english } from '../en/inbox';
import type { Translation } from '../Translation';

export const inbox: Translation<typeof english> = {
  title: 'Диалоги',
  entrance: 'Сообщения клиентов',
  conversations: 'Переписка',
  search: 'Имя, телефон, деталь или текст',
  unread: 'Непрочитанные',
  channel: 'Канал',
  kinds: {
    customer: 'Чат на сайте',
    classifieds: 'Объявления',
    marketplace: 'Маркетплейсы',
    mail: 'Почта',
  },
  empty: 'Сообщений пока нет',
  emptyHint:
    'Сюда приходят сообщения из чата на сайте, с объявлений, маркетплейсов и почты.',
  connect: 'Подключить канал',
  markAll: 'Прочитать все',
  markAllTitle: 'Отметить все диалоги прочитанными?',
  markAllText: 'Только для вас. У коллег счётчики не изменятся.',
  markAllAction: 'Отметить',
  allRead: 'Всё прочитано',
  nothingHint: 'Попробуйте другие слова или другой канал.',
  choose: 'Выберите диалог',
  pin: 'Закрепить для всех',
  unpin: 'Открепить',
  pinned: 'Закреплён',
  notSent: 'Не отправлено',

  details: 'Клиент и деталь',
  asksAbout: 'Интересует',
  sender: 'Отправитель',
  unlink: 'Отвязать от клиента',
  unproven: 'Не подтверждён',
  isThis: 'Это {{name}}?',
  unprovenHint:
    'Отправитель указал телефон или почту этого клиента, но так мог сделать кто угодно. Проверьте, прежде чем обсуждать сделки и баланс.',
  confirm: 'Подтвердить',
  deny: 'Кто-то другой',

  sendPart: 'Предложить деталь',
  sendThisPart: 'Предложить эту деталь',
  recipient: 'Кому',
  text: 'Текст',
  photos: 'Фото: {{chosen}} из {{all}}',
  photo: 'Фото {{number}}',
  photoLimit: 'В сообщении может быть до {{limit}} фото.',
  notForSale: 'Эта деталь в резерве или её уже нет на складе.',
};
