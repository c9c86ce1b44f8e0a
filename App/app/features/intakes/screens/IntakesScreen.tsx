import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCameraPlusOutline, mdiPlus, mdiStarCircleOutline } from '@mdi/js';

import ButtonRow from '@app/components/ButtonRow';
import Chips from '@app/components/Chips';
import ListPage from '@app/components/list/ListPage';
import { useList } from '@app/data/hooks/useList';
import { useAsk } from '@app/hooks/useAsk';
import { useIsDesk } from '@app/hooks/useIsDesk';

import IntakeRow from '../components/IntakeRow';
import { useBeginIntake } from '../hooks/useBeginIntake';
import { useBlankTags } from '../hooks/useBlankTags';
import { useIntakeColumns } from '../hooks/useIntakeColumns';
import { useOpenIntakes } from '../hooks/useOpenIntakes';

export default function IntakesScreen({ show }: { show?: 'all' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const isDesk = useIsDesk();
  const { begin, isBusy } = useBeginIntake();
  const printTags = useBlankTags();
  const inProgress = useOpenIntakes();
  const all = useList('listIntakes', show ? {} : null);

  const newIntake = {
    label: t('intakes.new'),
    icon: mdiPlus,
    isPrimary: true,
    isBusy,
    async onPress() {
      const donor = await ask('DonorPicker', { isRequired: true });
      if (donor) await begin(donor.id);
    },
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
        actions: isDesk ? [printTags, points, newIntake] : [],
        menu: [!isDesk && printTags],
      }}
      list={show ? all : inProgress}
      keyOf={intake => intake.id}
      columns={useIntakeColumns()}
      summary={IntakeRow}
      onOpen={({ id }) => navigation.navigate('Intake', { id })}
      empty={{
        icon: mdiCameraPlusOutline,
        title: t(show ? 'intakes.empty' : 'intakes.noneOpen'),
        hint: t('intakes.emptyHint'),
        actions: [isDesk && newIntake],
      }}
    >
      {!isDesk && <ButtonRow actions={[newIntake, points]} />}
      <Chips
        chips={[chip(t('intakes.inProgress')), chip(t('common.all'), 'all')]}
      />
    </ListPage>
  );
}
