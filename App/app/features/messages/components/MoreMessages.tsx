import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Message } from '@unbolt/data/chats/schema';

import Button from '@app/components/Button';
import Spinner from '@app/components/Spinner';
import type { List } from '@app/data/hooks/useList';
import { TARGET } from '@app/theme';

/** An end of the loaded messages. Its height never changes, as that would move them. */
export default function MoreMessages({ side }: { side: List<Message> }) {
  const { t } = useTranslation();
  const awaited = side.failure ? (
    <Button isPlain label={t('messages.loadMore')} onPress={side.loadMore} />
  ) : (
    <Spinner />
  );
  return <View style={styles.end}>{side.hasMore && awaited}</View>;
}

const styles = StyleSheet.create({
  end: { height: TARGET, justifyContent: 'center', overflow: 'hidden' },
});
