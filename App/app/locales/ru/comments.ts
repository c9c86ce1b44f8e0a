import type { comments as english } from '../en/comments';
import type { Translation } from '../Translation';

export const comments: Translation<typeof english> = {
  title: 'Комментарии',
  action: 'Заметка',
  new: 'Новый комментарий',
  text: 'Комментарий',
  hint: 'Его увидят все сотрудники компании.',
};
