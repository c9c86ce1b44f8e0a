import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';
import { timelineOf } from '@unbolt/data/deals/steps';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useFormat } from '@app/hooks/useFormat';

export default function Timeline({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const { moment } = useFormat();
  return (
    <Group caption={t('deals.timeline')}>
      {timelineOf(deal).map(({ status, at, byName, undone }, position) => (
        <Row
          key={position}
          label={t(`deals.status.${status}`)}
          detail={
            undone
              ? `${byName}\n${t('deals.undone', { name: undone.byName, when: moment(undone.at) })}`
              : byName
          }
          value={moment(at)}
          ink={undone && 'secondary'}
          isStruck={Boolean(undone)}
        />
      ))}
    </Group>
  );
}
