import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useForm } from '@app/hooks/useForm';
import type { Routes } from '@app/routes';

export default function NewCommentScreen({
  itemId,
  id,
  text = '',
}: Routes['NewComment']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = useCommand('addComment');
  const form = useForm({
    schema: api.addComment.input,
    initial: { id: id ?? newId(), itemId, text },
    onSubmit: comment => add.run(comment).then(() => navigation.goBack()),
  });
  return (
    <FormSheet title={t('comments.new')} form={form}>
      <Group footer={t('comments.hint')}>
        <TextField
          label={t('comments.text')}
          multiline
          autoFocus
          {...form.field('text')}
        />
      </Group>
    </FormSheet>
  );
}
