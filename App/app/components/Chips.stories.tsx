import { useTranslation } from 'react-i18next';

import { mdiMenuDown } from '@mdi/js';

import Chips from './Chips';

export default { component: Chips };

export function Filters() {
  const { t } = useTranslation();
  return (
    <Chips
      chips={[
        { label: t('items.status.in_stock'), isChecked: true, onPress() {} },
        { label: t('deals.filters.overdue'), onPress() {} },
        { label: t('items.fields.side'), icon: mdiMenuDown, onPress() {} },
      ]}
    />
  );
}
