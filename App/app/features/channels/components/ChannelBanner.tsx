import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiLanDisconnect } from '@mdi/js';

import type { Channel } from '@unbolt/data/channels/schema';

import Banner from '@app/components/Banner';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

function troubleOf({ archived, sendFault, receiveFault }: Channel) {
  if (archived) return 'off';
  if (sendFault) return 'cannotSend';
  return receiveFault && 'cannotReceive';
}

/** Tells a clerk that a chat's channel is not connected. While it is, it shows nothing. */
export default function ChannelBanner({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canManage = useCan('channels.manage');
  const channel = useRead('getChannel', { id }).data;
  const trouble = channel && troubleOf(channel);
  if (!trouble) return null;
  return (
    <View style={styles.frame}>
      <Banner
        tone="waiting"
        icon={mdiLanDisconnect}
        text={t(`channels.chat.${trouble}`, { name: channel.name })}
        onPress={canManage ? () => navigate('Channel', { id }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 12, paddingVertical: 6 },
});
