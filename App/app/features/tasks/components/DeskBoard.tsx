import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type TaskStatus, taskStatuses } from '@unbolt/data/tasks/schema';

import Text from '@app/components/Text';
import { usePalette } from '@app/theme';

import type { BoardColumn } from '../hooks/useBoard';
import CardList from './CardList';
import Draggable from './Draggable';
import TaskCard, { type TaskCardProps } from './TaskCard';

interface Props extends Omit<TaskCardProps, 'task'> {
  columns: BoardColumn[];
}

export default function DeskBoard({ columns, ...card }: Props) {
  const { t } = useTranslation();
  const { well, wash, accent, hairline } = usePalette();
  const [width, setWidth] = useState(Infinity);
  const [source, setSource] = useState<TaskStatus>();
  const [target, setTarget] = useState<TaskStatus>();

  /** The column that holds most of a card which has been dragged this far. */
  function columnAt(start: number, dx: number) {
    const index = start + Math.round(dx / (width / columns.length));
    return taskStatuses[Math.max(index, 0)] ?? 'done';
  }

  return (
    <View
      style={styles.board}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {columns.map((column, index) => {
        const { status, count } = column;
        const isTarget = source && source !== status && target === status;
        return (
          <View
            key={status}
            style={[
              styles.column,
              source === status && styles.inFront,
              isTarget
                ? { backgroundColor: wash.accent, borderColor: accent }
                : { backgroundColor: `${well}66`, borderColor: hairline },
            ]}
          >
            <View style={styles.head}>
              <Text role="heading" aria-level={2} weight="semibold">
                {t(`tasks.statuses.${status}`)}
              </Text>
              <Text ink="secondary">{count}</Text>
            </View>
            <CardList
              column={column}
              renderCard={task => (
                <Draggable
                  key={task.id}
                  onDrag={dx => {
                    setSource(status);
                    setTarget(columnAt(index, dx));
                  }}
                  onDrop={dx => {
                    const reached = columnAt(index, dx);
                    setSource(undefined);
                    if (reached !== status) card.onMove(task, reached);
                  }}
                >
                  <TaskCard task={task} {...card} />
                </Draggable>
              )}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row', gap: 12 },
  column: {
    flex: 1,
    minHeight: 480,
    gap: 4,
    padding: 8,
    borderRadius: 16,
    borderWidth: 1,
  },
  inFront: { zIndex: 1 },
  head: { flexDirection: 'row', gap: 8, padding: 8 },
});
