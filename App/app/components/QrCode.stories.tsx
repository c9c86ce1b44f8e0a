import { useTranslation } from 'react-i18next';

import QrCode from './QrCode';

export default { component: QrCode };

export function Address() {
  const { t } = useTranslation();
  return <QrCode label={t('sync.server')} text="https://yard.example.com" />;
}
