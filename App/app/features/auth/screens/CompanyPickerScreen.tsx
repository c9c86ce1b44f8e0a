import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { mdiDomain } from '@mdi/js';

import type { Membership } from '@unbolt/data/companies/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { companyChosen } from '@app/data/session/slice';

import Doorway from '../components/Doorway';
import SignOutRow from '../components/SignOutRow';

export default function CompanyPickerScreen({
  memberships,
}: {
  memberships: Membership[];
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const wording = memberships.length > 0 ? 'choose' : 'none';
  return (
    <Doorway
      title={t(`auth.${wording}.title`)}
      subtitle={t(`auth.${wording}.hint`)}
    >
      <Group>
        {memberships.map(({ companyId, companyName, role }) => (
          <Row
            key={companyId}
            icon={mdiDomain}
            label={companyName}
            detail={t(`auth.roles.${role}`)}
            onPress={() => dispatch(companyChosen(companyId))}
          />
        ))}
      </Group>
      <Group>
        <SignOutRow />
      </Group>
    </Doorway>
  );
}
