import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';

import CompanyForm from '../components/CompanyForm';

export default function CompanyDetailsScreen() {
  const { t } = useTranslation();
  const read = useRead('getCompany', {});
  return (
    <EditorGate title={t('settings.details')} awaits={read}>
      {read.data && <CompanyForm company={read.data} />}
    </EditorGate>
  );
}
