import type { KitRequest } from '@unbolt/data/storefront/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import KitBadge from './KitBadge';

export default function RequestSummary({ row: request }: { row: KitRequest }) {
  const { money, moment } = useFormat();
  return (
    <Summary
      title={request.name}
      detail={`${request.title} · ${moment(request.createdAt)}`}
      amount={money(request.price)}
      badges={<KitBadge state={request.status} />}
      isGreyed={request.status === 'declined'}
    />
  );
}
