import type { attachments as english } from '../en/attachments';
import type { Translation } from '../Translation';

export const attachments: Translation<typeof english> = {
  types: { photo: 'Фото', video: 'Видео', audio: 'Аудио', file: 'Файл' },
  open: {
    photo: 'Открыть фото {{name}}',
    video: 'Смотреть видео {{name}}',
    audio: 'Слушать {{name}}',
    file: 'Открыть файл {{name}}',
  },
  kilobytes: '{{size, number}} КБ',
  megabytes: '{{size, number}} МБ',
  share: 'Поделиться',
  download: 'Скачать',
  cannotPlay: 'Не удаётся воспроизвести',
  cannotPlayHint:
    'Повторите или откройте файл в другом приложении кнопкой вверху.',
};
