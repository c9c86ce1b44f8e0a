import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@unbolt/data/history/schema';

import ListGroup from '@app/components/list/ListGroup';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useFormat } from '@app/hooks/useFormat';

import type { FieldViews } from '../FieldViews';
import { withPhotoRuns } from '../withPhotoRuns';

interface Props<Fields> {
  route: 'listItemHistory' | 'listDonorHistory';
  id: string;
  views: FieldViews<Fields>;
}

export default function HistoryGroup<Fields>({
  route,
  id,
  views,
}: Props<Fields>) {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = useList(route, { id, limit: 8 });

  function wording({ action, changes }: HistoryEntry): string {
    const lines = Object.entries(changes).flatMap(([field, values]) => {
      if (!(field in views)) return [];
      const { label, show } = views[field as keyof Fields];
      const [before, after] = values.map(
        value => show(value as Fields[keyof Fields]) || '–',
      );
      return `${label}: ${before} → ${after}`;
    });
    if (action !== 'edited' || lines.length === 0)
      lines.unshift(t(`history.actions.${action}`));
    return lines.join('\n');
  }

  return (
    <ListGroup
      caption={t('history.title')}
      list={{ ...entries, data: entries.data && withPhotoRuns(entries.data) }}
      renderRow={entry => (
        <Row
          key={entry.version}
          label={wording(entry) + (entry.times > 1 ? ` × ${entry.times}` : '')}
          detail={`${entry.authorName} · ${format.moment(entry.at)}`}
        />
      )}
    />
  );
}
