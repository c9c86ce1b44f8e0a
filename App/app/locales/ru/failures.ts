import type { failures as english } from '../en/failures';

export const failures: typeof english = {
  offline: 'Нет связи с сервером.',
  unexpected: 'Что-то пошло не так. Попробуйте ещё раз.',
  storage_failed:
    'Не удалось сохранить на устройстве. Освободите место и повторите.',
  sent_over_another:
    'Отправлено: {{title}}. Карточку также изменили на другом устройстве, подробности в истории.',
  article_replaced: 'Артикул {{article}} уже занят. Теперь это {{title}}.',
  screen_missing:
    'Не удалось загрузить экран. Возможно, приложение обновилось.',
  upload_refused: 'Фото не сохранилось. Нажмите значок облака на главной.',
  upload_stopped: 'Отправка остановлена.',
  file_failed: 'Не удалось подготовить файл. Попробуйте ещё раз.',
  earlier_attempt_went_through:
    'Предыдущая попытка прошла. Проверьте её, прежде чем повторять.',
};
