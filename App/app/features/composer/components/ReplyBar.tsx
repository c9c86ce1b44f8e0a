import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose, mdiReplyOutline } from '@mdi/js';

import type { Message } from '@unbolt/data/chats/schema';

import Icon from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';

interface Props {
  message: Message;
  onClear(): void;
}

export default function ReplyBar({ message, onClear }: Props) {
  const { t } = useTranslation();
  const [file] = message.attachments;
  return (
    <View style={styles.bar}>
      <Icon path={mdiReplyOutline} ink="accent" />
      <View style={styles.words}>
        <Text size="detail" ink="accent" weight="semibold" numberOfLines={1}>
          {t('composer.replyTo', { name: message.authorName })}
        </Text>
        <Text size="detail" ink="secondary" numberOfLines={1}>
          {message.text || (file && t(`attachments.types.${file.type}`))}
        </Text>
      </View>
      <IconButton
        icon={mdiClose}
        ink="secondary"
        label={t('composer.cancelReply')}
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingLeft: 10 },
  words: { flex: 1 },
});
