import { useTranslation } from 'react-i18next';

import {
  mdiFileDelimitedOutline,
  mdiFileExcelOutline,
  mdiTrayArrowUp,
} from '@mdi/js';

import type { Input } from '@unbolt/data/api';
import { MAX_BULK_ITEMS } from '@unbolt/data/items/schema';

import type { Action } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCan } from '@app/data/session/member';
import { useFormat } from '@app/hooks/useFormat';
import { useServerFile } from '@app/hooks/useServerFile';

const icons = { xlsx: mdiFileExcelOutline, csv: mdiFileDelimitedOutline };

/** Saves the selected parts of a list, or with none selected, all of it. */
export function useExportAction(
  list: Input<'exportCsv'>,
  itemIds: string[],
): Action | false {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();
  const { today } = useFormat();
  const isOnline = useIsOnline();
  const files = {
    xlsx: useServerFile('exportXlsx'),
    csv: useServerFile('exportCsv'),
  };
  const count = itemIds.length;

  const choices = (['xlsx', 'csv'] as const).map(type => {
    const format = t(`exports.formats.${type}`);
    const name = `${t('exports.fileName')} ${today()}.${type}`;
    return {
      label:
        count > 0
          ? t('exports.selection', { count, format })
          : t('exports.list', { format }),
      icon: icons[type],
      onPress: () =>
        files[type].fetchAnd('save', count > 0 ? { itemIds } : list, name),
    };
  });

  return (
    useCan('stock.manage') && {
      label: t('exports.title'),
      icon: mdiTrayArrowUp,
      isDisabled: !isOnline || count > MAX_BULK_ITEMS,
      isBusy: files.xlsx.isFetching || files.csv.isFetching,
      onPress: event => showMenu(event, choices),
    }
  );
}
