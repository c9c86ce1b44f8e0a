import { useTranslation } from 'react-i18next';

import { mayDeleteTask } from '@unbolt/data/tasks/rules';
import type { Task } from '@unbolt/data/tasks/schema';

import type { Action } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useMember } from '@app/data/session/member';

/** The action, for those who may take it. */
export function useDeleteTask(
  task: Task | undefined,
  onDeleted?: () => void,
): Action | undefined {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const member = useMember();
  const isOnline = useIsOnline();
  const deletion = useCommand('deleteTask');
  if (!task || !mayDeleteTask(member, task)) return undefined;
  return {
    label: t('tasks.delete'),
    isDestructive: true,
    isDisabled: !isOnline,
    isBusy: deletion.isRunning,
    async onPress() {
      const isSure = await confirm({
        title: t('tasks.deleteTitle'),
        text: t('tasks.deleteText', { title: task.title }),
        action: t('common.delete'),
        isDestructive: true,
      });
      if (isSure)
        await deletion.run({ id: task.id }).then(onDeleted, tellFailure);
    },
  };
}
