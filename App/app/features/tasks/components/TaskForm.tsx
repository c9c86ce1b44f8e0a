import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { addDays } from '@unbolt/data/days';
import {
  blankTask,
  type Task,
  taskFields,
  taskStatuses,
} from '@unbolt/data/tasks/schema';

import ButtonRow from '@app/components/ButtonRow';
import Facts from '@app/components/Facts';
import FormSheet from '@app/components/form/FormSheet';
import PickerField from '@app/components/form/PickerField';
import SegmentedField from '@app/components/form/SegmentedField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { usePrompts } from '@app/components/prompts/prompts';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useMemberNames } from '@app/features/members/hooks/useMemberNames';
import { useAsk } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';
import { useFormat } from '@app/hooks/useFormat';

import { useDeleteTask } from '../hooks/useDeleteTask';

interface Props {
  title: string;
  task: Task | undefined;
  assigneeId?: string;
}

export default function TaskForm({ title, task, ...preset }: Props) {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();
  const navigation = useNavigation();
  const format = useFormat();
  const ask = useAsk();
  const nameOf = useMemberNames();
  const close = () => navigation.isFocused() && navigation.goBack();
  const deletion = useDeleteTask(task, close);
  const form = useEditor('saveTask', {
    fields: taskFields,
    record: task,
    blank: blankTask,
    preset,
    onSaved: close,
  });
  const { assigneeId, due } = form.values;

  async function pickAssignee() {
    const member = await ask('MemberPicker', {
      chosenUserId: assigneeId,
      nobody: t('tasks.unassigned'),
    });
    if (member !== undefined)
      form.change({ assigneeId: member?.userId ?? null });
  }

  const dueOn = (label: string, day: string | null) => ({
    label,
    isChecked: day === due,
    onPress: () => form.change({ due: day }),
  });
  const dueChoices = [
    dueOn(t('common.today'), format.today()),
    dueOn(t('tasks.tomorrow'), addDays(format.today(), 1)),
    {
      label: t('tasks.otherDay'),
      async onPress() {
        const day = await ask('DayPicker', {
          title: t('tasks.fields.due'),
          day: due ?? undefined,
        });
        if (day) form.change({ due: day });
      },
    },
    dueOn(t('tasks.noDue'), null),
  ];

  const signed = (label: string, name: string | null, at: string | null) =>
    name !== null &&
    at !== null && { label, detail: name, value: format.moment(at) };

  return (
    <FormSheet title={title} form={form} needsConnection>
      <Group>
        <TextField
          label={t('tasks.fields.title')}
          autoFocus={!task}
          multiline
          {...form.field('title')}
        />
        <TextField
          label={t('tasks.fields.note')}
          multiline
          {...form.field('note')}
        />
      </Group>
      <Group>
        <PickerField
          label={t('tasks.fields.assignee')}
          value={assigneeId ? nameOf(assigneeId) : t('tasks.unassigned')}
          error={form.field('assigneeId').error}
          onPress={pickAssignee}
        />
        <PickerField
          label={t('tasks.fields.due')}
          value={due ? format.fullDay(due) : t('tasks.noDue')}
          onPress={event => showMenu(event, dueChoices)}
        />
      </Group>
      <Group>
        <SegmentedField
          label={t('tasks.fields.status')}
          options={optionsOf(taskStatuses, each => t(`tasks.statuses.${each}`))}
          {...form.field('status')}
        />
      </Group>
      {task && (
        <Facts
          facts={[
            signed(t('tasks.created'), task.authorName, task.createdAt),
            task.assignedAt !== task.createdAt &&
              signed(t('tasks.assigned'), task.assignedByName, task.assignedAt),
            signed(t('tasks.finished'), task.finishedByName, task.finishedAt),
          ]}
        />
      )}
      <ButtonRow actions={[deletion]} />
    </FormSheet>
  );
}
