import type { failures as english } from '../en/failures';

export const failures: typeof english = {
  offline: 'Нет связи с сервером.',
  unexpected: 'Что-то пошло не так. Попробуйте ещё раз.',
  file_failed: 'Не удалось подготовить файл. Попробуйте ещё раз.',
  earlier_attempt_went_through:
    'Предыдущая попытка прошла. Проверьте её, прежде чем повторять.',
};
