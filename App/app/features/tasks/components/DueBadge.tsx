import { useTranslation } from 'react-i18next';

import { isTaskOverdue } from '@unbolt/data/tasks/rules';
import type { Task } from '@unbolt/data/tasks/schema';

import Badge from '@app/components/Badge';
import { useFormat } from '@app/hooks/useFormat';

export default function DueBadge({
  task,
  today,
}: {
  task: Task;
  today: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  if (task.finishedAt) {
    const day = format.dayOf(task.finishedAt);
    return <Badge tone="good" label={t('tasks.doneOn', { day })} />;
  }
  if (!task.due) return null;
  if (task.due === today) {
    return <Badge tone="waiting" label={t('tasks.dueToday')} />;
  }
  const day = format.day(task.due);
  return isTaskOverdue(task, today) ? (
    <Badge tone="danger" label={t('tasks.overdue', { day })} />
  ) : (
    <Badge tone="secondary" label={t('tasks.dueOn', { day })} />
  );
}
