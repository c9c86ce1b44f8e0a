import { Linking, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Chat, Message } from '@unbolt/data/chats/schema';

import Text from '@app/components/Text';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { useMessageWords } from '../hooks/useMessageWords';
import { type TextPart, textParts } from '../textParts';

interface Props extends Pick<Chat, 'kind' | 'circle'> {
  message: Message;
}

export default function MessageText({ message, kind, circle }: Props) {
  const navigation = useNavigation();
  const { tellFailure } = useNotices();
  const parts = textParts(
    useMessageWords().textOf(message),
    // In a deal's own line, a bare number belongs to a part's name.
    { kind, circle: message.dealStep ? null : circle },
    useCan('deals.work') ? message.deals : [],
  );
  const follow = ({ dealId, url = '' }: TextPart) =>
    dealId
      ? navigation.navigate('Deal', { id: dealId })
      : Linking.openURL(url).catch(tellFailure);

  return (
    <Text selectable={useIsDesk()}>
      {parts.map((part, index) =>
        part.dealId || part.url ? (
          <Text
            key={index}
            role="link"
            ink="accent"
            weight={part.dealId ? 'semibold' : undefined}
            onPress={() => follow(part)}
            style={styles.link}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
