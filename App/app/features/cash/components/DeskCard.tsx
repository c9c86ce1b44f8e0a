import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPencilOutline } from '@mdi/js';

import type { DeskMoney } from '@unbolt/data/cash/routes';
import { type CashMethod, cashMethods } from '@unbolt/data/cash/schema';

import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useFormat } from '@app/hooks/useFormat';

export default function DeskCard({ desk }: { desk: DeskMoney }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const isOnline = useIsOnline();
  const showEntries = (method?: CashMethod) =>
    navigate('CashBook', { deskId: desk.id, method });
  return (
    <Group>
      <Figures
        figures={[
          {
            label: desk.archived
              ? `${desk.name} (${t('common.archived')})`
              : desk.name,
            value: money(desk.money),
            ink: desk.archived ? 'secondary' : 'text',
            onPress: () => showEntries(),
          },
        ]}
      />
      {cashMethods.map(method => (
        <Row
          key={method}
          label={t(`cash.methods.${method}`)}
          value={money(desk.byMethod[method])}
          onPress={() => showEntries(method)}
        />
      ))}
      <Row
        label={t(
          desk.archived ? 'cash.renameOrRestore' : 'cash.renameOrArchive',
        )}
        icon={mdiPencilOutline}
        ink="accent"
        isDisabled={!isOnline}
        onPress={() => navigate('DeskEditor', { desk })}
      />
    </Group>
  );
}
