import { StyleSheet } from 'react-native';

import type { Message } from '@unbolt/data/chats/schema';

import type { Action } from '@app/components/Action';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { TARGET, usePalette } from '@app/theme';

import { useMessageWords } from '../hooks/useMessageWords';

interface Props {
  quote: NonNullable<Message['quote']>;
  onPress(): void;
  onMenu?: Action['onPress'];
}

export default function Quote({ quote, ...handlers }: Props) {
  const { accent, pressed } = usePalette();
  const { inOneLine } = useMessageWords();
  return (
    <Touchable
      {...handlers}
      style={[styles.quote, { borderColor: accent, backgroundColor: pressed }]}
    >
      <Text size="detail" weight="semibold" numberOfLines={1}>
        {quote.authorName}
      </Text>
      <Text size="detail" numberOfLines={2}>
        {inOneLine(quote)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    alignItems: 'stretch',
    minHeight: TARGET,
    marginVertical: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderLeftWidth: 3,
    borderRadius: 6,
  },
});
