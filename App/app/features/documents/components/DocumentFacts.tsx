import { useTranslation } from 'react-i18next';

import type { StockDocument } from '@unbolt/data/documents/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useFormat } from '@app/hooks/useFormat';

import DocumentBadge from './DocumentBadge';

const moments = ['createdAt', 'postedAt', 'cancelledAt'] as const;

export default function DocumentFacts({ record }: { record: StockDocument }) {
  const { t } = useTranslation();
  const warehouses = useWarehouses();
  const { moment } = useFormat();
  return (
    <Group>
      <Row
        label={t('documents.statusLabel')}
        trailing={<DocumentBadge record={record} />}
      />
      {record.toWarehouseId !== null && (
        <Row
          label={t('documents.toWarehouse')}
          value={warehouses.nameOf(record.toWarehouseId)}
        />
      )}
      {record.reason ? (
        <Row label={t('documents.reason')} value={record.reason} />
      ) : null}
      <Row label={t('documents.author')} value={record.authorName} />
      {moments.map(field => {
        const at = record[field];
        return (
          at !== null && (
            <Row
              key={field}
              label={t(`documents.${field}`)}
              value={moment(at)}
            />
          )
        );
      })}
    </Group>
  );
}
