import { useTranslation } from 'react-i18next';

import ListGroup from '@app/components/list/ListGroup';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

export default function CommentsGroup({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListGroup
      caption={t('comments.title')}
      list={useList('listComments', { itemId, limit: 5 })}
      renderRow={({ id, text, authorName, createdAt }) => (
        <Row
          key={id}
          label={text}
          trailing={<QueuedBadge id={id} />}
          detail={`${authorName} · ${format.moment(createdAt)}`}
        />
      )}
    />
  );
}
