import { useTranslation } from 'react-i18next';

import CountBadge from './CountBadge';
import Group from './Group';
import Row from './Row';

export default { component: CountBadge };

export function NoneFewAndMany() {
  const { t } = useTranslation();
  return (
    <Group>
      {[0, 3, 250].map(count => (
        <Row
          key={count}
          label={t('sync.waiting')}
          mark={<CountBadge count={count} />}
        />
      ))}
    </Group>
  );
}
