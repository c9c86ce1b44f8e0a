import { useTranslation } from 'react-i18next';

import type { ChannelFault } from '@unbolt/data/channels/fault';

export function useFaultText() {
  const { t } = useTranslation();
  return ({ code, detail }: ChannelFault) =>
    `${t(`channels.faults.${code}`)} ${detail}`.trim();
}
