import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mdiChevronLeft } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import IconButton from '@app/components/IconButton';
import OfflineBanner from '@app/components/OfflineBanner';
import { ExitContext, useWindowTitle } from '@app/components/page/exit';
import Text from '@app/components/Text';
import { GUTTER, usePalette } from '@app/theme';

import { useChatTitle } from '../hooks/useChatTitle';
import ChatAvatar from './ChatAvatar';

interface Props {
  chat: ChatRow;
  /** Under the title. */
  detail: string;
  /** A further line, across its foot. */
  foot?: ReactNode;
  /** Its buttons. */
  children: ReactNode;
}

export default function ThreadBar({ chat, detail, foot, children }: Props) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  const exit = useContext(ExitContext);
  const title = useChatTitle()(chat);
  useWindowTitle(title);

  return (
    <>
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
              {detail}
            </Text>
          </View>
          {children}
        </View>
        {foot}
      </View>
      <View style={styles.banner}>
        <OfflineBanner />
      </View>
    </>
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
  banner: { top: 8, zIndex: 1, paddingHorizontal: 12 },
  back: { marginLeft: -GUTTER },
  names: { flex: 1, paddingHorizontal: 10 },
});
