import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCameraPlusOutline, mdiPlus, mdiStarCircleOutline } from '@mdi/js';

import { newId } from '@unbolt/data/records/record';

import Chips from '@app/components/Chips';
import ListPage from '@app/components/list/ListPage';
import { useCommand } from '@app/data/hooks/useCommand';
import { useList } from '@app/data/hooks/useList';
import { useNotices } from '@app/data/hooks/useNotices';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useAsk } from '@app/hooks/useAsk';

import IntakeRow from '../components/IntakeRow';
import { useBlankTags } from '../hooks/useBlankTags';
import { useIntakeColumns } from '../hooks/useIntakeColumns';
import { useOpenIntakes } from '../hooks/useOpenIntakes';

export default function IntakesScreen({ show }: { show?: 'all' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const { tellFailure } = useNotices();
  const save = useCommand('saveIntake');
  const warehouseId = useWarehouses().options[0]?.value;
  const inProgress = useOpenIntakes();
  const all = useList('listIntakes', show ? {} : null);

  const open = ({ id }: { id: string }) =>
    navigation.navigate('Intake', { id });

  async function begin() {
    const donor = await ask('DonorPicker', { isRequired: true });
    if (!donor) return;
    const begun = inProgress.data?.find(
      ({ donorId, stage }) => donorId === donor.id && stage !== 'done',
    );
    open(
      begun ??
        (await save.run({ id: newId(), donorId: donor.id, warehouseId })),
    );
  }

  const newIntake = {
    label: t('intakes.new'),
    icon: mdiPlus,
    isPrimary: true,
    isBusy: save.isRunning,
    onPress: () => begin().catch(tellFailure),
  };
  const points = {
    label: t('intakes.points'),
    icon: mdiStarCircleOutline,
    onPress: () => navigation.navigate('Points'),
  };
  const chip = (label: string, value?: 'all') => ({
    label,
    isChecked: show === value,
    onPress: () =>
      navigation.dispatch(CommonActions.setParams({ show: value })),
  });

  return (
    <ListPage
      bar={{
        title: t('intakes.title'),
        actions: [useBlankTags(), points, newIntake],
      }}
      list={show ? all : inProgress}
      keyOf={intake => intake.id}
      columns={useIntakeColumns()}
      summary={IntakeRow}
      onOpen={open}
      empty={{
        icon: mdiCameraPlusOutline,
        title: t(show ? 'intakes.empty' : 'intakes.noneOpen'),
        hint: t('intakes.emptyHint'),
        actions: [newIntake],
      }}
    >
      <Chips
        chips={[chip(t('intakes.inProgress')), chip(t('common.all'), 'all')]}
      />
    </ListPage>
  );
}
