import { useTranslation } from 'react-i18next';

import { type Channel, stateOf } from '@unbolt/data/channels/schema';

import Badge from '@app/components/Badge';

const tones = {
  connected: 'good',
  waiting: 'waiting',
  failing: 'danger',
  off: 'secondary',
} as const;

export default function ChannelBadge({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const state = stateOf(channel);
  return <Badge label={t(`channels.states.${state}`)} tone={tones[state]} />;
}
