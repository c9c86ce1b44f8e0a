import { useTranslation } from 'react-i18next';

import Group from '../Group';
import PickerField from './PickerField';

export default { component: PickerField };

export function States() {
  const { t } = useTranslation();
  return (
    <Group>
      <PickerField
        isCode
        label={t('items.fields.shelfCode')}
        value="B-12"
        onPress={() => {}}
      />
      <PickerField label={t('items.fields.car')} onPress={() => {}} />
      <PickerField
        label={t('deals.customer')}
        error={t('customers.pick')}
        onPress={() => {}}
      />
    </Group>
  );
}
