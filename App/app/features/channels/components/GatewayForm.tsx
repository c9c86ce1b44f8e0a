import { useTranslation } from 'react-i18next';

import { api, type ParsedInput } from '@unbolt/data/api';
import { carriesChats, type Channel } from '@unbolt/data/channels/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useForm } from '@app/hooks/useForm';

interface Props {
  initial: ParsedInput<'saveGateway'>;
  onSaved(channel: Channel): void;
}

export default function GatewayForm({ initial, onSaved }: Props) {
  const { t } = useTranslation();
  const save = useCommand('saveGateway');
  const form = useForm({
    schema: api.saveGateway.input,
    initial,
    onSubmit: values => save.run(values).then(onSaved),
  });
  return (
    <FormSheet
      title={t(`channels.kinds.${initial.kind}`)}
      form={form}
      needsConnection
    >
      <Group footer={initial.name ? undefined : t('channels.gateway.nextStep')}>
        <TextField
          label={t('channels.gateway.name')}
          autoFocus
          {...form.field('name')}
        />
      </Group>
      <Group footer={t('channels.gateway.providerUrlHint')}>
        {carriesChats(initial.kind) && (
          <TextField
            label={t('channels.gateway.providerUrl')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('providerUrl')}
          />
        )}
      </Group>
    </FormSheet>
  );
}
