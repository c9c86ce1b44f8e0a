import type { calendar as english } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof english> = {
  previousYear: 'Предыдущий год',
  previousMonth: 'Предыдущий месяц',
  nextMonth: 'Следующий месяц',
  nextYear: 'Следующий год',
  period: 'Период',
  pickFirst: 'Выберите первый день, затем последний.',
  pickLast: 'Выберите последний день или оставьте один этот.',
  presets: {
    today: 'Сегодня',
    yesterday: 'Вчера',
    last7Days: '7 дней',
    last30Days: '30 дней',
    thisMonth: 'Этот месяц',
    lastMonth: 'Прошлый месяц',
    thisYear: 'Этот год',
    lastYear: 'Прошлый год',
  },
  otherDates: 'Другие даты…',
  show: 'Показать',
};
