import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Checkbox from './Checkbox';

export default { component: Checkbox };

export function States() {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(true);
  const box = {
    label: t('common.select'),
    onPress: () => setIsChecked(!isChecked),
  };
  return (
    <>
      <Checkbox {...box} isChecked={isChecked} />
      <Checkbox {...box} isChecked={!isChecked} />
      <Checkbox {...box} isChecked={false} isDisabled />
    </>
  );
}
