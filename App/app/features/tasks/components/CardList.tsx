import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Task } from '@unbolt/data/tasks/schema';

import Button from '@app/components/Button';
import Pending from '@app/components/Pending';
import Text from '@app/components/Text';

import type { BoardColumn } from '../hooks/useBoard';

interface Props {
  column: BoardColumn;
  renderCard(task: Task): ReactElement;
}

export default function CardList({
  column: { status, list },
  renderCard,
}: Props) {
  const { t } = useTranslation();
  if (!list.data) return <Pending read={list} />;
  if (list.data.length === 0) {
    return (
      <Text ink="secondary" style={styles.empty}>
        {t(`tasks.none.${status}`)}
      </Text>
    );
  }
  return (
    <>
      <View
        role="list"
        aria-label={t(`tasks.statuses.${status}`)}
        style={styles.cards}
      >
        {list.data.map(renderCard)}
      </View>
      {list.hasMore && (
        <Button isPlain label={t('common.showMore')} onPress={list.loadMore} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, zIndex: 1 },
  empty: { paddingHorizontal: 12, paddingVertical: 28, textAlign: 'center' },
});
