import type { tasks as english } from '../en/tasks';
import type { Translation } from '../Translation';

export const tasks: Translation<typeof english> = {
  title: 'Задачи',
  task: 'Задача',
  new: 'Новая задача',
  column: 'Колонка',
  statuses: { todo: 'Сделать', doing: 'В работе', done: 'Готово' },
  views: { mine: 'Мои', overdue: 'Просроченные' },
  step: {
    todo: 'Начать: {{title}}',
    doing: 'Завершить: {{title}}',
    done: 'Открыть заново: {{title}}',
  },
  moveTo: {
    todo: 'Вернуть в «Сделать»',
    doing: 'Взять в работу',
    done: 'Завершить',
  },
  moved: {
    todo: 'Задача снова в колонке «Сделать»',
    doing: 'Задача в работе',
    done: 'Задача завершена',
  },
  none: {
    todo: 'Новых задач нет.',
    doing: 'В работе ничего нет.',
    done: 'Завершённых задач нет.',
  },
  empty: {
    all: 'Задач пока нет',
    mine: 'Вам ничего не поручено',
    overdue: 'Просроченных задач нет',
  },
  emptyHint: 'Запишите, что нужно сделать, кому и к какому сроку.',
  fields: {
    title: 'Что сделать',
    note: 'Подробности',
    assignee: 'Исполнитель',
    due: 'Срок',
    status: 'Статус',
  },
  unassigned: 'Не назначен',
  tomorrow: 'Завтра',
  otherDay: 'Другой день…',
  noDue: 'Без срока',
  dueToday: 'Срок сегодня',
  dueOn: 'До {{day}}',
  overdue: 'Просрочена · {{day}}',
  doneOn: 'Готово {{day}}',
  created: 'Создана',
  assigned: 'Назначена',
  finished: 'Завершена',
  delete: 'Удалить задачу',
  deleteTitle: 'Удалить задачу?',
  deleteText: 'Задача «{{title}}» исчезнет у всех.',
};
