import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiAccountOutline,
  mdiCheckCircleOutline,
  mdiPlayCircleOutline,
  mdiRestore,
} from '@mdi/js';

import {
  type Task,
  type TaskStatus,
  taskStatuses,
} from '@unbolt/data/tasks/schema';

import Icon from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import { usePrompts } from '@app/components/prompts/prompts';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useIsOnline } from '@app/data/connectivity';
import { RADIUS, usePalette } from '@app/theme';

import { useDeleteTask } from '../hooks/useDeleteTask';
import DueBadge from './DueBadge';

export interface TaskCardProps {
  task: Task;
  today: string;
  nameOf(userId: string): string;
  onMove(task: Task, status: TaskStatus): void;
}

const nextSteps = {
  todo: { to: 'doing', icon: mdiPlayCircleOutline, ink: 'accent' },
  doing: { to: 'done', icon: mdiCheckCircleOutline, ink: 'good' },
  done: { to: 'todo', icon: mdiRestore, ink: 'secondary' },
} as const;

export default function TaskCard({
  task,
  today,
  nameOf,
  onMove,
}: TaskCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showMenu } = usePrompts();
  const { card } = usePalette();
  const isDisabled = !useIsOnline();
  const deletion = useDeleteTask(task);
  const { id, title, status, assigneeId } = task;
  const { to, icon, ink } = nextSteps[status];

  function openMenu(event: GestureResponderEvent) {
    // A mouse button that is held down is about to drag the card.
    if (Reflect.get(event.nativeEvent, 'type') === 'mousedown') return;
    const moves = taskStatuses.map(
      other =>
        other !== status && {
          label: t(`tasks.moveTo.${other}`),
          isDisabled,
          onPress: () => onMove(task, other),
        },
    );
    showMenu(event, [...moves, deletion]);
  }

  return (
    <View role="listitem" style={[styles.card, { backgroundColor: card }]}>
      <Touchable
        style={styles.body}
        onPress={() => navigate('Task', { id })}
        onMenu={openMenu}
      >
        <Text
          weight="medium"
          ink={status === 'done' ? 'secondary' : 'text'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {task.note !== '' && status !== 'done' && (
          <Text size="detail" ink="secondary" numberOfLines={2}>
            {task.note}
          </Text>
        )}
        <View style={styles.facts}>
          <View style={styles.assignee}>
            <Icon path={mdiAccountOutline} size={16} />
            <Text
              size="detail"
              ink="secondary"
              numberOfLines={1}
              style={styles.name}
            >
              {assigneeId ? nameOf(assigneeId) : t('tasks.unassigned')}
            </Text>
          </View>
          <DueBadge task={task} today={today} />
        </View>
      </Touchable>
      <View style={styles.step}>
        <IconButton
          icon={icon}
          ink={ink}
          label={t(`tasks.step.${status}`, { title })}
          isDisabled={isDisabled}
          onPress={() => onMove(task, to)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden', justifyContent: 'center' },
  body: { gap: 6, padding: 14, paddingRight: 54, borderRadius: RADIUS },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  assignee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
  step: { position: 'absolute', right: 6 },
});
