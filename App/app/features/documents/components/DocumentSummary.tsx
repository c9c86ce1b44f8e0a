import { useTranslation } from 'react-i18next';

import type { StockDocument } from '@unbolt/data/documents/schema';

import Summary from '@app/components/list/Summary';
import Thumbnail from '@app/components/Thumbnail';
import { partNames } from '@app/features/deals/partNames';
import { useFormat } from '@app/hooks/useFormat';

import { documentTitle } from '../documentTitle';
import { refundTotal } from '../refundTotal';
import { typeTable } from '../typeTable';
import DocumentBadge from './DocumentBadge';

export default function DocumentSummary({ row }: { row: StockDocument }) {
  const { t } = useTranslation();
  const { money, moment } = useFormat();
  const total = refundTotal(row.lines);
  return (
    <Summary
      picture={<Thumbnail icon={typeTable[row.type].icon} size={44} />}
      title={documentTitle(row, t)}
      detail={[moment(row.createdAt), partNames(row.lines)]
        .filter(Boolean)
        .join('\n')}
      amount={total === undefined ? undefined : money(total)}
      badges={<DocumentBadge record={row} />}
      isGreyed={row.status === 'cancelled'}
    />
  );
}
