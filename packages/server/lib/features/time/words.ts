import type { FileLanguage } from '@unbolt/data/route';
import type { ShiftStatus } from '@unbolt/data/time/schema';

const en = {
  statuses: {
    open: 'On shift',
    awaiting: 'Awaiting confirmation',
    flagged: 'Left off-site, not reviewed',
    closed: 'Accepted',
    rejected: 'Rejected',
  } satisfies Record<ShiftStatus, string>,
  timesheet: 'Timesheet',
  shifts: 'Shifts',
  member: 'Employee',
  hours: 'Hours',
  daysWorked: 'Days',
  toReview: 'To review',
  day: 'Day',
  arrival: 'Arrival',
  leave: 'Leave',
  status: 'Status',
  reason: 'Reason for rejection',
};

const ru: typeof en = {
  statuses: {
    open: 'На смене',
    awaiting: 'Ожидает подтверждения',
    flagged: 'Уход вне территории, не проверен',
    closed: 'Принята',
    rejected: 'Отклонена',
  },
  timesheet: 'Табель',
  shifts: 'Смены',
  member: 'Сотрудник',
  hours: 'Часы',
  daysWorked: 'Дни',
  toReview: 'На проверку',
  day: 'День',
  arrival: 'Приход',
  leave: 'Уход',
  status: 'Статус',
  reason: 'Причина отклонения',
};

export const timeWords: Record<FileLanguage, typeof en> = { en, ru };
