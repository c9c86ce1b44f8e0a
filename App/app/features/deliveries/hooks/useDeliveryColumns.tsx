import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Delivery } from '@unbolt/data/deliveries/schema';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import { useFormat } from '@app/hooks/useFormat';

import DeliveryBadge from '../components/DeliveryBadge';
import { deliveryTitle } from '../deliveryTitle';

export function useDeliveryColumns() {
  const { t } = useTranslation();
  const { moment } = useFormat();
  return useMemo(
    (): Column<Delivery>[] => [
      {
        title: t('deliveries.fields.deal'),
        render: row => (
          <TitleCell title={deliveryTitle(row, t)} detail={row.address} />
        ),
      },
      {
        title: t('deliveries.fields.carrier'),
        width: 140,
        needsWidth: 560,
        render: row => row.carrier,
      },
      {
        title: t('deliveries.fields.tracking'),
        width: 170,
        needsWidth: 720,
        isCode: true,
        render: row => row.tracking,
      },
      {
        title: t('deliveries.fields.status'),
        width: 150,
        render: row => <DeliveryBadge status={row.status} />,
      },
      {
        title: t('deliveries.fields.updated'),
        width: 160,
        needsWidth: 900,
        render: row => moment(row.history.at(-1)?.at ?? row.createdAt),
      },
    ],
    [t, moment],
  );
}
