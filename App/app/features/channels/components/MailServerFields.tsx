import { useTranslation } from 'react-i18next';

import type { ChannelFault } from '@unbolt/data/channels/fault';
import {
  type mailSides,
  securities,
  type Security,
  usualPorts,
} from '@unbolt/data/channels/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import NumberField from '@app/components/form/NumberField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';

import type { useMailboxForm } from '../hooks/useMailboxForm';
import FaultRow from './FaultRow';

interface Props {
  form: ReturnType<typeof useMailboxForm>['form'];
  side: (typeof mailSides)[number];
  /** Absent until these settings have been tested. */
  fault?: ChannelFault | null;
}

export default function MailServerFields({ form, side, fault }: Props) {
  const { t } = useTranslation();
  const server = form.values[side];
  const named = { side: side.toUpperCase() };

  function chooseSecurity(security: Security) {
    const ports = usualPorts[side];
    const port =
      server.port === ports[server.security] ? ports[security] : server.port;
    form.change({ [side]: { ...server, security, port } });
  }

  return (
    <Group
      caption={t(`channels.mailbox.${side}`)}
      footer={
        server.security === 'none'
          ? t('channels.mailbox.unencrypted')
          : undefined
      }
    >
      {fault !== undefined && (
        <FaultRow label={t('channels.mailbox.connection')} fault={fault} />
      )}
      <TextField
        label={t('channels.mailbox.host', named)}
        placeholder={`${side}.example.com`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.fieldAt<string>(`${side}.host`)}
      />
      <ChoiceField
        label={t('channels.mailbox.security')}
        options={optionsOf(securities, each =>
          t(`channels.mailbox.securities.${each}`),
        )}
        value={server.security}
        onChange={chooseSecurity}
      />
      <NumberField
        label={t('channels.mailbox.port', named)}
        {...form.fieldAt<number | null>(`${side}.port`)}
      />
    </Group>
  );
}
