import { useTranslation } from 'react-i18next';

import { mdiAlertCircle, mdiCheckCircle } from '@mdi/js';

import type { ChannelFault } from '@unbolt/data/channels/fault';

import Icon from '@app/components/Icon';
import Row from '@app/components/Row';

import { useFaultText } from '../hooks/useFaultText';

interface Props {
  label: string;
  fault: ChannelFault | null;
}

/** How one side of a channel fared when it was last tried. */
export default function FaultRow({ label, fault }: Props) {
  const { t } = useTranslation();
  const word = useFaultText();
  return (
    <Row
      label={label}
      detail={fault ? word(fault) : t('channels.works')}
      leading={
        <Icon
          path={fault ? mdiAlertCircle : mdiCheckCircle}
          ink={fault ? 'danger' : 'good'}
          size={22}
        />
      }
    />
  );
}
