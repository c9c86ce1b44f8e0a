import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiCommentOutline,
  mdiContentDuplicate,
  mdiDeleteOutline,
  mdiDeleteRestore,
  mdiPencilOutline,
} from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';

import type { Actions } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';
import { useSaleActions } from '@app/features/deals/hooks/useSaleActions';
import { usePrintLabel } from '@app/features/labels/hooks/usePrintLabel';
import { useShelving } from '@app/features/warehouses/hooks/useShelving';

/** What this member can do with an item: its card's buttons, the icons of its bar, and the rest for a menu. */
export function useItemActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const saleActionsFor = useSaleActions();
  const printLabel = usePrintLabel();
  const { pickShelfFor } = useShelving();
  const deleteItem = useCommand('deleteItem');
  const restoreItem = useCommand('restoreItem');
  const isDisabled = !useIsOnline();
  const canEdit = useCan('stock.edit');
  const canSell = useCan('deals.work');
  const canManage = useCan('stock.manage');

  async function confirmDeletion({ id, article, name }: Item) {
    const isSure = await confirm({
      title: t('items.deleteTitle', { article, name }),
      text: t('items.deleteText'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) await deleteItem.run({ id }).catch(tellFailure);
  }

  return (item: Item): Record<'main' | 'bar' | 'more', Actions> => {
    const { id } = item;
    if (item.deleted) {
      const onPress = () => restoreItem.run({ id }).catch(tellFailure);
      return {
        main: [],
        bar: [],
        more: [
          canManage && {
            label: t('items.restore'),
            icon: mdiDeleteRestore,
            isDisabled,
            onPress,
          },
        ],
      };
    }
    const shelve = pickShelfFor(item);
    return {
      main: [
        ...saleActionsFor(item),
        !canSell && shelve && { ...shelve, isPrimary: true },
        canEdit && {
          label: t('common.edit'),
          icon: mdiPencilOutline,
          onPress: () => navigation.navigate('ItemEditor', { id }),
        },
        {
          label: t('comments.action'),
          icon: mdiCommentOutline,
          onPress: () => navigation.navigate('NewComment', { itemId: id }),
        },
      ],
      bar: [printLabel(item)],
      more: [
        canSell && shelve,
        canEdit && {
          label: t('items.duplicate'),
          icon: mdiContentDuplicate,
          isDisabled,
          onPress: () => navigation.navigate('Duplicate', { id }),
        },
        canManage && {
          label: t('common.delete'),
          icon: mdiDeleteOutline,
          isDisabled,
          isDestructive: true,
          onPress: () => confirmDeletion(item),
        },
      ],
    };
  };
}
