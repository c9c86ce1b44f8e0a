import { useTranslation } from 'react-i18next';

import { mdiPrinterOutline } from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';
import type { LabelSource } from '@unbolt/data/labels/routes';

import type { Action } from '@app/components/Action';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';

/** The action that prints a source's labels, for a member who may. */
export function usePrintLabels() {
  const ask = useAsk();
  const canPrint = useCan('stock.edit');
  return (label: string, source: LabelSource): Action | false =>
    canPrint && {
      label,
      icon: mdiPrinterOutline,
      onPress: () => ask('PrintLabels', { source }),
    };
}

export function usePrintLabel() {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  return ({ id, article, deleted }: Item) =>
    !deleted &&
    article !== '' &&
    printLabels(t('labels.printOne'), { of: 'items', itemIds: [id] });
}
