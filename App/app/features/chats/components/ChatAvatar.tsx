import { StyleSheet, View } from 'react-native';

import { mdiHandshakeOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { type Tone, usePalette } from '@app/theme';

import { useChatTitle } from '../hooks/useChatTitle';

const tones: Tone[] = ['accent', 'purple', 'teal', 'waiting', 'danger'];

const toneOf = (id: string) =>
  tones[parseInt(id.slice(-4), 16) % tones.length] ?? 'accent';

const initialsOf = (title: string) =>
  (title.match(/(?<!\S)[\p{L}\d]/gu) ?? []).slice(0, 2).join('').toUpperCase();

interface Props {
  chat: ChatRow;
  size: number;
}

/** Round for a person, and square for a group. */
export default function ChatAvatar({ chat, size }: Props) {
  const { wash } = usePalette();
  const title = useChatTitle()(chat);
  const isDeals = chat.circle === 'deals';
  const tone = isDeals ? 'good' : toneOf(chat.id);
  const borderRadius = size / (isDeals || chat.circle === 'group' ? 4 : 2);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius },
        { backgroundColor: wash[tone] },
      ]}
    >
      {isDeals ? (
        <Icon path={mdiHandshakeOutline} ink={tone} />
      ) : (
        <Text ink={tone} weight="bold" maxFontSizeMultiplier={1}>
          {initialsOf(title)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
