import { useTranslation } from 'react-i18next';

import type { LineFaults } from '@unbolt/data/channels/schema';

import Group from '@app/components/Group';

import FaultRow from './FaultRow';

export default function MailboxFaults({ faults }: { faults: LineFaults }) {
  const { t } = useTranslation();
  return (
    <Group>
      <FaultRow label={t('channels.receiving')} fault={faults.receiveFault} />
      <FaultRow label={t('channels.sending')} fault={faults.sendFault} />
    </Group>
  );
}
