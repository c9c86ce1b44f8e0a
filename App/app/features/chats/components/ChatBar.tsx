import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mdiChevronLeft, mdiDotsHorizontalCircleOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import { offered } from '@app/components/Action';
import IconButton from '@app/components/IconButton';
import { ExitContext, useWindowTitle } from '@app/components/page/exit';
import { usePrompts } from '@app/components/prompts/prompts';
import Text from '@app/components/Text';
import { GUTTER, usePalette } from '@app/theme';

import { useChatActions } from '../hooks/useChatActions';
import { useChatTitle } from '../hooks/useChatTitle';
import { useMembersOf } from '../hooks/useMembersOf';
import ChatAvatar from './ChatAvatar';

export default function ChatBar({ chat }: { chat: ChatRow }) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  const { showMenu } = usePrompts();
  const exit = useContext(ExitContext);
  const { bellOf, menuOf } = useChatActions(() => exit?.leave());
  const title = useChatTitle()(chat);
  const count = (useMembersOf(chat) ?? chat.userIds).length;
  const menu = offered(menuOf(chat));
  useWindowTitle(title);
  const details = {
    group: t('chats.memberCount', { count }),
    direct: t('chats.direct'),
    deals: t('chats.everyone'),
  };

  return (
    <View style={{ backgroundColor: card, paddingTop: top }}>
      <View style={[styles.bar, { borderColor: hairline }]}>
        {exit?.kind === 'back' && (
          <View style={styles.back}>
            <IconButton
              icon={mdiChevronLeft}
              label={t('common.back')}
              onPress={exit.leave}
            />
          </View>
        )}
        <ChatAvatar chat={chat} size={38} />
        <View style={styles.names}>
          <Text role="heading" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text size="detail" ink="secondary" numberOfLines={1}>
            {chat.circle ? details[chat.circle] : t('chats.customer')}
          </Text>
        </View>
        <IconButton
          {...bellOf(chat)}
          ink={chat.muted ? 'secondary' : 'accent'}
        />
        {menu.length > 0 && (
          <IconButton
            icon={mdiDotsHorizontalCircleOutline}
            label={t('common.moreActions')}
            onPress={event => showMenu(event, menu)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingLeft: GUTTER,
    paddingRight: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  back: { marginLeft: -GUTTER },
  names: { flex: 1, paddingHorizontal: 10 },
});
