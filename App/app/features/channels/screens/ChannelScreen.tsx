import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPower, mdiTimerSand } from '@mdi/js';

import { carriesChats, stateOf } from '@unbolt/data/channels/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useRefusal } from '@app/hooks/useRefusal';

import { channelIcons } from '../channelIcons';
import ChannelBadge from '../components/ChannelBadge';
import GatewayFacts from '../components/GatewayFacts';
import MailboxFacts from '../components/MailboxFacts';
import MailboxFaults from '../components/MailboxFaults';
import ProviderKeys from '../components/ProviderKeys';

export default function ChannelScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tell } = useNotices();
  const { confirm } = usePrompts();
  const { failure, attempt } = useRefusal();
  const isDisabled = !useIsOnline();
  const read = useRead('getChannel', { id });
  const settingsRead = useRead('getChannelSettings', { channelId: id });
  const checking = useCommand('checkChannel');
  const switching = useCommand('switchChannel');
  const channel = read.data;
  if (!channel) return <PendingPage read={read} />;

  const { kind, name, archived } = channel;
  const settings = settingsRead.data;

  async function check() {
    const state = stateOf(await checking.run({ id }));
    tell(`${name}: ${t(`channels.states.${state}`).toLowerCase()}`);
  }

  async function turnOff() {
    const isSure = await confirm({
      title: t('channels.turnOffTitle', { name }),
      text: t('channels.turnOffText'),
      action: t('channels.turnOff'),
      isDestructive: true,
    });
    if (isSure) await switching.run({ id, archived: true });
  }

  return (
    <Page
      title={t(`channels.kinds.${kind}`)}
      actions={[
        {
          label: t('common.edit'),
          isDisabled,
          onPress: () => navigate('ChannelEditor', { id, kind, name }),
        },
      ]}
      menu={[
        !archived && {
          label: t('channels.turnOff'),
          icon: mdiPower,
          isDestructive: true,
          isDisabled,
          onPress: () => attempt(turnOff),
        },
      ]}
    >
      <FailureBanner failure={failure} />
      <Columns>
        <>
          <Group>
            <Row
              icon={channelIcons[kind]}
              label={name}
              trailing={<ChannelBadge channel={channel} />}
            />
          </Group>
          {archived && (
            <Banner
              tone="secondary"
              icon={mdiPower}
              text={t('channels.isOff')}
            />
          )}
          {stateOf(channel) === 'waiting' && (
            <Banner
              tone="waiting"
              icon={mdiTimerSand}
              text={t('channels.isWaiting')}
            />
          )}
          {kind === 'mail'
            ? !archived && <MailboxFaults faults={channel} />
            : settings && (
                <GatewayFacts channel={channel} settings={settings} />
              )}
          <ButtonRow
            actions={[
              archived && {
                label: t('channels.turnOn'),
                isPrimary: true,
                isDisabled,
                isBusy: switching.isRunning,
                onPress: () =>
                  attempt(() => switching.run({ id, archived: false })),
              },
              !archived &&
                carriesChats(kind) && {
                  label: t('channels.check'),
                  isPrimary: true,
                  isDisabled,
                  isBusy: checking.isRunning,
                  onPress: () => attempt(check),
                },
            ]}
          />
        </>
        {!settings ? (
          <Pending read={settingsRead} />
        ) : settings.mailbox ? (
          <MailboxFacts mailbox={settings.mailbox} />
        ) : (
          <ProviderKeys
            id={id}
            eventUrl={settings.eventUrl}
            attempt={attempt}
          />
        )}
      </Columns>
    </Page>
  );
}
