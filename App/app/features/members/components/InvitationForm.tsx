import { useTranslation } from 'react-i18next';

import { api, type ParsedInput } from '@unbolt/data/api';
import {
  type Invitation,
  MAX_INVITATION_DAYS,
} from '@unbolt/data/members/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useCommand } from '@app/data/hooks/useCommand';
import { useForm } from '@app/hooks/useForm';

import RoleField from './RoleField';

const LIFETIMES = [1, 7, MAX_INVITATION_DAYS];

export default function InvitationForm({
  onMade,
}: {
  onMade(invitation: Invitation): void;
}) {
  const { t } = useTranslation();
  const invite = useCommand('invite');
  const form = useForm<ParsedInput<'invite'>>({
    schema: api.invite.input,
    initial: api.invite.input.parse({ role: 'sales' }),
    onSubmit: values => invite.run(values).then(onMade),
  });
  return (
    <FormSheet
      title={t('members.invitation.new')}
      submitLabel={t('common.create')}
      form={form}
      needsConnection
    >
      <Group>
        <TextField
          label={t('members.invitation.for')}
          placeholder={t('members.invitation.forHint')}
          {...form.field('name')}
        />
        <ChoiceField
          label={t('members.invitation.lasts')}
          options={optionsOf(LIFETIMES, count =>
            t('members.invitation.days', { count }),
          )}
          {...form.field('days')}
        />
      </Group>
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}
