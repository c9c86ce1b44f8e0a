import { useTranslation } from 'react-i18next';

import { mdiPrinterOutline } from '@mdi/js';

import Button from './Button';

export default { component: Button };

export function Kinds() {
  const { t } = useTranslation();
  return (
    <>
      <Button isPrimary label={t('deals.reserve')} onPress={() => {}} />
      <Button
        icon={mdiPrinterOutline}
        label={t('deals.print')}
        onPress={() => {}}
      />
      <Button isPlain label={t('common.cancel')} onPress={() => {}} />
      <Button isDestructive label={t('deals.refund')} onPress={() => {}} />
      <Button
        isPrimary
        isDestructive
        label={t('common.delete')}
        onPress={() => {}}
      />
    </>
  );
}

export function BusyAndDisabled() {
  const { t } = useTranslation();
  const save = { isPrimary: true, label: t('common.save'), onPress() {} };
  return (
    <>
      <Button {...save} isBusy />
      <Button {...save} isDisabled />
    </>
  );
}
