import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '@unbolt/data/tasks/schema';

import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';

import type { BoardColumn } from '../hooks/useBoard';
import CardList from './CardList';
import TaskCard, { type TaskCardProps } from './TaskCard';

interface Props extends Omit<TaskCardProps, 'task'> {
  columns: BoardColumn[];
  shown: TaskStatus;
  onShow(status: TaskStatus): void;
}

/** One column at a time. */
export default function PhoneBoard({ columns, shown, onShow, ...card }: Props) {
  const { t } = useTranslation();
  const column = columns.find(({ status }) => status === shown);

  return (
    <>
      <Group>
        <SegmentedField
          label={t('tasks.column')}
          isFitted
          value={shown}
          onChange={onShow}
          options={columns.map(({ status, count }) => ({
            value: status,
            label: `${t(`tasks.statuses.${status}`)} ${count || ''}`.trim(),
          }))}
        />
      </Group>
      {column && (
        <CardList
          column={column}
          renderCard={task => <TaskCard key={task.id} task={task} {...card} />}
        />
      )}
    </>
  );
}
