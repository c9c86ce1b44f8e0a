import { useTranslation } from 'react-i18next';

import {
  conditions,
  ends,
  itemStatuses,
  sides,
} from '@unbolt/data/items/schema';

import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

/** The choices of each item field that is picked from a list. */
export function useItemOptions() {
  const { t } = useTranslation();
  return {
    warehouseId: useWarehouses().options,
    status: optionsOf(itemStatuses, status => t(`items.status.${status}`)),
    condition: optionsOf(conditions, condition =>
      t(`items.condition.${condition}`),
    ),
    side: optionsOf(sides, side => t(`items.side.${side}`)),
    frontRear: optionsOf(ends, end => t(`items.frontRear.${end}`)),
  };
}
