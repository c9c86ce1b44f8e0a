import { useTranslation } from 'react-i18next';

import Summary from '@app/components/list/Summary';

import type { Person } from '../Person';
import Avatar from './Avatar';
import PersonBadge from './PersonBadge';

export default function PersonSummary({ row }: { row: Person }) {
  const { t } = useTranslation();
  return (
    <Summary
      picture={<Avatar name={row.name} />}
      title={row.name || t('members.unnamed')}
      detail={t(`auth.roles.${row.role}`)}
      badges={<PersonBadge person={row} />}
    />
  );
}
