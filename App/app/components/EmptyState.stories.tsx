import { useTranslation } from 'react-i18next';

import { mdiCheck, mdiViewGridOutline } from '@mdi/js';

import EmptyState from './EmptyState';

export default { component: EmptyState };

export function WithANextStep() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiViewGridOutline}
      title={t('items.empty')}
      hint={t('items.emptyHint')}
      actions={[{ label: t('items.new'), isPrimary: true, onPress() {} }]}
    />
  );
}

export function TitleAlone() {
  const { t } = useTranslation();
  return <EmptyState icon={mdiCheck} title={t('sync.nothingWaits')} />;
}
