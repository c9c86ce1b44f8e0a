import type { composer as english } from '../en/composer';
import type { Translation } from '../Translation';

export const composer: Translation<typeof english> = {
  message: 'Сообщение',
  caption: 'Добавьте подпись',
  send: 'Отправить',
  attach: 'Прикрепить',
  gallery: 'Фото или видео',
  record: 'Снять видео, до {{limit}} мин',
  file: 'Файл, до {{limit}} МБ',
  paste: 'Вставить картинку или файл',
  nothingCopied:
    'В буфере обмена нет ни картинки, ни файла. Сначала скопируйте их.',
  replyTo: 'Ответ: {{name}}',
  cancelReply: 'Отменить ответ',
  opening: 'Открываем…',
  confirm: {
    photo: 'Отправить это фото?',
    video: 'Отправить это видео?',
    audio: 'Отправить эту запись?',
    file: 'Отправить этот файл?',
  },
  confirmMany_one: 'Отправить {{count}} вложение?',
  confirmMany_few: 'Отправить {{count}} вложения?',
  confirmMany_many: 'Отправить {{count}} вложений?',
  confirmMany_other: 'Отправить {{count}} вложения?',
  remove: 'Убрать {{name}}',
  dismiss: 'Скрыть',
  tooMany:
    'В сообщении может быть не больше {{limit}} вложений. Остальные отправьте следующим.',
  tooLong:
    'В сообщении может быть не больше {{limit}} символов, а в этом — {{length}}. Отправьте его по частям.',
  sending: 'Отправляется…',
  inLine: 'Ждёт очереди',
  waitingForSignal: 'Ждёт подключения',
  compressing: 'Сжатие {{percent}}%',
  notSent: 'Не отправлено. {{reason}}',
  retry: 'Повторить',
  discard: 'Удалить',
  discardTitle: 'Удалить это сообщение?',
  discardText: 'Его текст и вложения будут потеряны.',
  start: 'Начать запись',
  stop: 'Остановить запись',
  recordingFailed: 'Видео не записалось. Снимите его ещё раз.',
  noCamera: {
    denied: 'Для видео нужны камера и микрофон. Разрешите их в настройках.',
    deniedToSite:
      'Нажмите на значок рядом с адресом страницы и разрешите камеру и микрофон.',
    missing:
      'Для видео нужны камера и микрофон. Подключите их или прикрепите готовое видео.',
    insecure:
      'Попросите администратора сервера включить https. Пока можно прикрепить видео из галереи.',
    failed:
      'Закройте другие приложения, которые используют камеру или микрофон, и повторите.',
  },
};
