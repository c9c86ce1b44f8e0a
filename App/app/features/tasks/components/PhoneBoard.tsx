import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '@unbolt/data/tasks/schema';

import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import TapCover from '@app/components/TapCover';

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
  const [moves, setMoves] = useState(0);
  const column = columns.find(({ status }) => status === shown);
  return (
    <>
      <Group>
        <SegmentedField
          label={t('tasks.column')}
          value={shown}
          onChange={onShow}
          options={columns.map(({ status, count }) => ({
            value: status,
            label: `${t(`tasks.statuses.${status}`)} ${count || ''}`.trim(),
          }))}
        />
      </Group>
      {column && (
        <View>
          <CardList
            column={column}
            renderCard={task => (
              <TaskCard
                key={task.id}
                task={task}
                {...card}
                onMove={(moved, status) => {
                  setMoves(moves + 1);
                  card.onMove(moved, status);
                }}
              />
            )}
          />
          {/* The next card's button has just slid under the thumb. */}
          <TapCover key={moves} />
        </View>
      )}
    </>
  );
}
