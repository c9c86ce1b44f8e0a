import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';

import TaskForm from '../components/TaskForm';

interface Props {
  id?: string;
  /** Of a new task. */
  assigneeId?: string;
}

export default function TaskScreen({ id, assigneeId }: Props) {
  const { t } = useTranslation();
  const read = useRead('getTask', id ? { id } : null);
  const title = t(id ? 'tasks.task' : 'tasks.new');
  return (
    <EditorGate key={id} title={title} awaits={id ? read : undefined}>
      <TaskForm title={title} task={read.data} assigneeId={assigneeId} />
    </EditorGate>
  );
}
