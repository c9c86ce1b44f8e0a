import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiLanConnect, mdiPlus } from '@mdi/js';

import { type Channel, channelKinds } from '@unbolt/data/channels/schema';

import type { Action } from '@app/components/Action';
import Icon from '@app/components/Icon';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';

import { channelIcons } from '../channelIcons';
import ChannelBadge from '../components/ChannelBadge';
import ChannelScreen from './ChannelScreen';

function ChannelSummary({ row }: { row: Channel }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={channelIcons[row.kind]}
      label={row.name}
      detail={t(`channels.kinds.${row.kind}`)}
      trailing={<ChannelBadge channel={row} />}
    />
  );
}

export default function ChannelsScreen({ open }: { open?: string }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { showMenu } = usePrompts();
  const pane = useDetailPane('Channel', open);
  const channels = useList('listChannels', {});

  const kinds = channelKinds.map(kind => ({
    label: t(`channels.kinds.${kind}`),
    icon: channelIcons[kind],
    async onPress() {
      const added = await ask('ChannelEditor', { kind });
      if (added) pane.open(added.id);
    },
  }));
  const add: Action = {
    label: t('channels.add'),
    icon: mdiPlus,
    isPrimary: true,
    onPress: event => showMenu(event, kinds),
  };

  const columns = useMemo(
    (): Column<Channel>[] => [
      {
        title: t('channels.channel'),
        render: ({ kind, name, archived }) => (
          <TitleCell
            picture={<Icon path={channelIcons[kind]} />}
            title={name}
            detail={t(`channels.kinds.${kind}`)}
            isGreyed={archived}
          />
        ),
      },
      {
        title: t('channels.trouble'),
        width: 440,
        needsWidth: 900,
        render({ archived, receiveFault, sendFault }) {
          const fault = receiveFault ?? sendFault;
          return fault && !archived ? t(`channels.faults.${fault.code}`) : '';
        },
      },
      {
        title: t('channels.state'),
        width: 140,
        render: channel => <ChannelBadge channel={channel} />,
      },
    ],
    [t],
  );

  return (
    <SplitListPage
      pane={pane}
      card={ChannelScreen}
      bar={{ title: t('channels.title'), actions: [add] }}
      list={channels}
      keyOf={channel => channel.id}
      columns={columns}
      summary={ChannelSummary}
      empty={{
        icon: mdiLanConnect,
        title: t('channels.empty'),
        hint: t('channels.emptyHint'),
        actions: [add],
      }}
    />
  );
}
