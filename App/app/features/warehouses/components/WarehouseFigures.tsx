import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Figures from '@app/components/Figures';
import { useRead } from '@app/data/hooks/useRead';
import type { StockFilter } from '@app/features/search/stockFilter';
import { useFormat } from '@app/hooks/useFormat';

function usePartsFigure(label: string, filter: StockFilter) {
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const parts = useRead('countItems', filter).data;
  return {
    label,
    value: parts?.count,
    detail: parts && money(parts.value),
    onPress: () => navigate('Stock', filter),
  };
}

export default function WarehouseFigures({
  warehouseId,
}: {
  warehouseId: string;
}) {
  const { t } = useTranslation();
  return (
    <Figures
      figures={[
        usePartsFigure(t('warehouses.parts'), { warehouseId, inYard: true }),
        usePartsFigure(t('warehouses.reserved'), {
          warehouseId,
          status: 'reserved',
        }),
        usePartsFigure(t('warehouses.noShelf'), { warehouseId, noShelf: true }),
      ]}
    />
  );
}
