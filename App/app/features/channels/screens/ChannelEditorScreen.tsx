import { useTranslation } from 'react-i18next';

import { newId } from '@unbolt/data/records/record';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import GatewayForm from '../components/GatewayForm';
import MailboxForm from '../components/MailboxForm';

export default function ChannelEditorScreen({
  kind,
  id,
  name = '',
}: Routes['ChannelEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('ChannelEditor');
  const read = useRead('getChannelSettings', id ? { channelId: id } : null);
  const { mailbox, providerUrl = '' } = read.data ?? {};
  return (
    <EditorGate
      title={t(`channels.kinds.${kind}`)}
      awaits={id ? read : undefined}
    >
      {kind === 'mail' ? (
        <MailboxForm channelId={id} stored={mailbox} onSaved={answer} />
      ) : (
        <GatewayForm
          initial={{ id: id ?? newId(), kind, name, providerUrl }}
          onSaved={answer}
        />
      )}
    </EditorGate>
  );
}
