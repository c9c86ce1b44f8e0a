import { useTranslation } from 'react-i18next';

import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useIsOnline } from '@app/data/connectivity';

import { type MailboxEdit, useMailboxForm } from '../hooks/useMailboxForm';
import MailServerFields from './MailServerFields';

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

export default function MailboxForm(edit: MailboxEdit) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, test } = useMailboxForm(edit);
  const { stored } = edit;
  return (
    <FormSheet title={t('channels.kinds.mail')} form={form} needsConnection>
      <Group footer={t('channels.mailbox.passwordHint')}>
        <TextField
          label={t('channels.mailbox.address')}
          inputMode="email"
          autoFocus={!stored}
          {...asTyped}
          {...form.field('address')}
        />
        <TextField
          label={t('channels.mailbox.user')}
          placeholder={t('channels.mailbox.sameUser')}
          {...asTyped}
          {...form.field('user')}
        />
        <TextField
          label={t('channels.mailbox.password')}
          placeholder={stored ? t('channels.mailbox.keptPassword') : undefined}
          secureTextEntry
          // Or a browser would fill in the password of Unbolt itself.
          autoComplete="new-password"
          {...asTyped}
          {...form.field('password')}
        />
      </Group>
      <MailServerFields
        form={form}
        side="imap"
        fault={test.faults?.receiveFault}
      />
      <MailServerFields
        form={form}
        side="smtp"
        fault={test.faults?.sendFault}
      />
      <FailureBanner failure={test.failure} />
      <ButtonRow
        actions={[
          {
            label: t('channels.mailbox.test'),
            isBusy: test.isRunning,
            isDisabled: !isOnline,
            onPress: test.run,
          },
        ]}
      />
    </FormSheet>
  );
}
