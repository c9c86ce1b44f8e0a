import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task, TaskStatus } from '@unbolt/data/tasks/schema';

import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import { outlastDoubleTap } from '@app/hooks/doubleTap';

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
  const isHeld = useRef(false);
  const column = columns.find(({ status }) => status === shown);

  // The next card's button slides under the thumb, and must not take a second tap.
  async function moveOne(task: Task, status: TaskStatus) {
    if (isHeld.current) return;
    isHeld.current = true;
    card.onMove(task, status);
    await outlastDoubleTap(Promise.resolve());
    isHeld.current = false;
  }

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
          renderCard={task => (
            <TaskCard key={task.id} task={task} {...card} onMove={moveOne} />
          )}
        />
      )}
    </>
  );
}
