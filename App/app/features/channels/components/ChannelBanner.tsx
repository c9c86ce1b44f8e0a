import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiLanDisconnect } from '@mdi/js';

import type { Channel } from '@unbolt/data/channels/schema';
import type { Chat } from '@unbolt/data/chats/schema';

import Banner from '@app/components/Banner';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

function troubleOf({ archived, sendFault, receiveFault }: Channel) {
  if (archived) return 'off';
  if (sendFault) return 'cannotSend';
  return receiveFault && 'cannotReceive';
}

/** Tells a clerk that a chat's channel is off or not connected. Otherwise it shows nothing. */
export default function ChannelBanner({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { kind, channelId: id } = chat;
  const canManage = useCan(id ? 'channels.manage' : 'company.manage');
  const channel = useRead('getChannel', id ? { id } : null).data;
  const site = useRead('getSite', kind === 'customer' ? {} : null).data;
  const trouble =
    site?.hasChat === false ? 'siteOff' : channel && troubleOf(channel);
  if (!trouble) return null;
  const openSettings = () =>
    id ? navigate('Channel', { id }) : navigate('PublicPages');
  return (
    <View style={styles.frame}>
      <Banner
        tone="waiting"
        icon={mdiLanDisconnect}
        text={t(`channels.chat.${trouble}`, { name: channel?.name })}
        onPress={canManage ? openSettings : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 12, paddingVertical: 6 },
});
