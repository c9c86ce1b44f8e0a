import { useTranslation } from 'react-i18next';

import { mdiCheck, mdiCloudOffOutline } from '@mdi/js';

import Banner from './Banner';

export default { component: Banner };

export function Tones() {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="waiting"
        icon={mdiCloudOffOutline}
        title={t('sync.noConnection')}
        text={t('sync.needsConnection')}
      />
      <Banner tone="danger" text={t('items.viewOnly')} />
      <Banner tone="good" icon={mdiCheck} title={t('sync.nothingWaits')} />
    </>
  );
}

export function LeadingSomewhere() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      text={t('sync.refused', { count: 2 })}
      onPress={() => {}}
    />
  );
}
