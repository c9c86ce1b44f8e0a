import { useTranslation } from 'react-i18next';

import { mdiArchiveArrowDownOutline, mdiArchiveArrowUpOutline } from '@mdi/js';

import type { Action } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';

/** The menu line that archives a warehouse or a shelf, or brings it back. */
export function useArchiving(command: 'saveWarehouse' | 'saveShelf') {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const isOnline = useIsOnline();
  const save = useCommand(command);

  return (
    { id, archived }: { id: string; archived: boolean },
    name: string,
  ): Action => ({
    label: t(archived ? 'common.unarchive' : 'common.archive'),
    icon: archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline,
    isDisabled: !isOnline,
    async onPress() {
      const question = {
        title: t('warehouses.archiveTitle', { name }),
        text: t('warehouses.archiveText'),
        action: t('common.archive'),
      };
      if (archived || (await confirm(question))) {
        await save.run({ id, archived: !archived }).catch(tellFailure);
      }
    },
  });
}
