import type { messages as english } from '../en/messages';
import type { Translation } from '../Translation';

export const messages: Translation<typeof english> = {
  thread: 'Сообщения',
  empty: 'Сообщений пока нет',
  emptyHint: 'Напишите первое.',
  closed: 'Этот чат вам недоступен',
  closedHint: 'Если это группа, вас может добавить любой её участник.',
  yesterday: 'Вчера',
  unread: 'Новые сообщения',
  toLatest: 'К последнему сообщению',
  loadMore: 'Загрузить ещё сообщения',
  actions: 'Действия с сообщением',
  reply: 'Ответить',
  copy: 'Скопировать текст',
  copied: 'Скопировано',
  forward: 'Переслать',
  label: 'Метка',
  labels: {
    filed: 'Оформлено',
    not_filed: 'Не оформлено',
    packed: 'Упаковано',
    not_found: 'Не найдено',
    found: 'Найдено',
    clarifying: 'Уточняется',
  },
  delivery: {
    queued: 'Ждёт отправки',
    sent: 'Отправлено',
    failed: 'Не отправлено',
  },
  step: {
    draft: 'Сделка №{{number}} начата',
    reserved: 'Сделка №{{number}} в резерве',
    paid: 'Сделка №{{number}} оплачена',
    issued: 'Сделка №{{number}} выдана',
    refunded: 'Сделка №{{number}}: возврат',
  },
  stepBack: 'Сделка №{{number}} возвращена в статус «{{status}}»',

  forwardTo: 'Куда переслать',
  team: 'Команда',
  forwardOutTitle: 'Отправить клиенту «{{name}}»?',
  forwardOutText: 'Клиент получит текст и все вложения.',
  forwarded: 'Переслано: {{name}}',
};
