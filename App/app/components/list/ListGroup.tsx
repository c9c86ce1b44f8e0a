import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { List } from '@app/data/hooks/useList';

import Group from '../Group';
import Row from '../Row';
import { useFailureText } from '../useFailureText';

interface Props<Entry> {
  caption: string;
  list: List<Entry> & { firstPage: unknown };
  renderRow(entry: Entry): ReactElement;
}

/** A short list inside a card, which grows on request. An empty one shows nothing. */
export default function ListGroup<Entry>({
  caption,
  list,
  renderRow,
}: Props<Entry>) {
  const { t } = useTranslation();
  const word = useFailureText();
  // The server does not know a card that is still queued.
  const failure =
    list.firstPage || list.failure?.code === 'not_found'
      ? undefined
      : list.failure;
  return (
    <Group caption={caption}>
      {list.data?.map(renderRow)}
      {list.hasMore && (
        <Row
          label={t('common.showMore')}
          ink="accent"
          onPress={list.loadMore}
        />
      )}
      {failure?.code === 'offline' && (
        <Row label={t('sync.notOnDevice')} ink="secondary" />
      )}
      {failure && failure.code !== 'offline' && (
        <Row
          label={t('common.retry')}
          detail={word(failure)}
          ink="accent"
          onPress={list.retry}
        />
      )}
    </Group>
  );
}
