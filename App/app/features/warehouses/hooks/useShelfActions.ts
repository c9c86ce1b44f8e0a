import { useTranslation } from 'react-i18next';

import type { Shelf } from '@unbolt/data/warehouses/schema';

import { usePrintLabels } from '@app/features/labels/hooks/usePrintLabel';
import { useCountShelf } from '@app/features/stocktakes/hooks/useCountShelf';

export function useShelfActions() {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  const { countAction } = useCountShelf();
  return (shelf: Shelf) => ({
    count: countAction(shelf),
    print: printLabels(t('labels.printShelf'), {
      of: 'shelves',
      shelfIds: [shelf.id],
    }),
  });
}
