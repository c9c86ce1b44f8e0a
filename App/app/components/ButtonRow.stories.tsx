import { useTranslation } from 'react-i18next';

import ButtonRow from './ButtonRow';

export default { component: ButtonRow };

export function ThreeActions() {
  const { t } = useTranslation();
  return (
    <ButtonRow
      actions={[
        { label: t('deals.reserve'), isPrimary: true, onPress() {} },
        { label: t('items.move'), onPress() {} },
        { label: t('items.duplicate'), isDisabled: true, onPress() {} },
      ]}
    />
  );
}
