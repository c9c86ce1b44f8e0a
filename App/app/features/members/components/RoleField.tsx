import { useTranslation } from 'react-i18next';

import { rolesManagedBy } from '@unbolt/data/members/authority';
import type { Role } from '@unbolt/data/rights';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useMember } from '@app/data/session/member';
import type { Binding } from '@app/hooks/useForm';

export default function RoleField({ value, onChange }: Binding<Role>) {
  const { t } = useTranslation();
  return (
    <Group caption={t('settings.role')}>
      {rolesManagedBy(useMember())
        .reverse()
        .map(role => (
          <Row
            key={role}
            label={t(`auth.roles.${role}`)}
            detail={t(`members.roleHints.${role}`)}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
    </Group>
  );
}
