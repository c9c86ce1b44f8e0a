import { useTranslation } from 'react-i18next';

import { mdiRefresh } from '@mdi/js';

import type { ChannelFault } from '@unbolt/data/channels/fault';
import type { Message } from '@unbolt/data/chats/schema';

import Button from '@app/components/Button';
import FailureBanner from '@app/components/FailureBanner';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRefusal } from '@app/hooks/useRefusal';

import { useFaultText } from '../hooks/useFaultText';

interface Props {
  message: Message;
  fault: ChannelFault;
}

/** Why a reply has not left, and Retry if it was given up. */
export default function DeliveryNote({
  message: { id, delivery },
  fault,
}: Props) {
  const { t } = useTranslation();
  const word = useFaultText();
  const isOnline = useIsOnline();
  const retry = useCommand('retryMessage');
  const { failure, attempt } = useRefusal();
  const hasFailed = delivery === 'failed';
  return (
    <>
      <Text size="detail" ink={hasFailed ? 'danger' : 'waiting'}>
        {word(fault)}
      </Text>
      <FailureBanner failure={failure} />
      {hasFailed && (
        <Button
          label={t('common.retry')}
          icon={mdiRefresh}
          isPlain
          isPrimary
          isBusy={retry.isRunning}
          isDisabled={!isOnline}
          onPress={() => attempt(() => retry.run({ id }))}
        />
      )}
    </>
  );
}
