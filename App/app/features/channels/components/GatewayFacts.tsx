import { useTranslation } from 'react-i18next';

import type { Reply } from '@unbolt/data/api';
import { carriesChats, type Channel } from '@unbolt/data/channels/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useFormat } from '@app/hooks/useFormat';

import FaultRow from './FaultRow';

interface Props {
  channel: Channel;
  settings: Reply<'getChannelSettings'>;
}

export default function GatewayFacts({ channel, settings }: Props) {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const { kind, sendFault, archived } = channel;
  const { providerUrl, lastEventAt } = settings;
  return (
    <Group>
      {sendFault && !archived && (
        <FaultRow label={t('channels.replies')} fault={sendFault} />
      )}
      <Row
        label={t('channels.gateway.lastEvent')}
        value={
          lastEventAt ? moment(lastEventAt) : t('channels.gateway.noEvent')
        }
      />
      {carriesChats(kind) && (
        <Row
          label={t('channels.gateway.providerUrl')}
          detail={providerUrl || t('common.notSet')}
        />
      )}
    </Group>
  );
}
