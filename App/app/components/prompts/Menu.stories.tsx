import { useTranslation } from 'react-i18next';

import {
  mdiPencilOutline,
  mdiPrinterOutline,
  mdiSortDescending,
  mdiTrashCanOutline,
} from '@mdi/js';

import Menu from './Menu';

export default { component: Menu, parameters: { isScreen: true } };

/** By the pointer on a desk, and at the foot of a phone. */
export function EveryKindOfLine() {
  const { t } = useTranslation();
  return (
    <Menu
      near={{ x: 16, y: 16 }}
      actions={[
        { label: t('common.edit'), icon: mdiPencilOutline, onPress() {} },
        {
          label: t('analytics.bestFirst'),
          icon: mdiSortDescending,
          isChecked: true,
          onPress() {},
        },
        {
          label: t('deals.print'),
          icon: mdiPrinterOutline,
          isDisabled: true,
          onPress() {},
        },
        {
          label: t('common.delete'),
          icon: mdiTrashCanOutline,
          isDestructive: true,
          onPress() {},
        },
      ]}
    />
  );
}
