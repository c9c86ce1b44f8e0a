import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlus } from '@mdi/js';

import type { DeskMoney } from '@unbolt/data/cash/routes';
import { MAX_PAGE } from '@unbolt/data/route';

import Grid from '@app/components/Grid';
import Group from '@app/components/Group';
import Page from '@app/components/page/Page';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useRead } from '@app/data/hooks/useRead';
import { useIsDesk } from '@app/hooks/useIsDesk';

import DeskCard from '../components/DeskCard';

const isPutAway = ({ archived, byMethod }: DeskMoney) =>
  archived && Object.values(byMethod).every(amount => amount === 0);

export default function DesksScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const columns = useIsDesk() ? 3 : 1;
  const read = useRead('listDeskMoney', { limit: MAX_PAGE });
  const desks = read.data?.data ?? [];
  return (
    <Page
      title={t('cash.desks')}
      subtitle={t('cash.moneyNow')}
      actions={[
        {
          label: t('cash.newDesk'),
          icon: mdiPlus,
          isPrimary: true,
          isDisabled: !isOnline,
          onPress: () => navigate('DeskEditor', {}),
        },
      ]}
    >
      {!read.data && <Pending read={read} />}
      <Grid columns={columns}>
        {desks.map(
          desk => !isPutAway(desk) && <DeskCard key={desk.id} desk={desk} />,
        )}
      </Grid>
      <Group caption={t('common.archived')}>
        {desks.filter(isPutAway).map(desk => (
          <Row
            key={desk.id}
            label={desk.name}
            onPress={() => navigate('DeskEditor', { desk })}
          />
        ))}
      </Group>
    </Page>
  );
}
