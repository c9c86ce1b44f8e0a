import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCarOutline } from '@mdi/js';

import Chips from '@app/components/Chips';
import SplitListPage from '@app/components/list/SplitListPage';
import { useList } from '@app/data/hooks/useList';
import DonorCardScreen from '@app/features/donors/screens/DonorCardScreen';
import { useDetailPane } from '@app/hooks/useDetailPane';
import type { Routes } from '@app/routes';

import PaybackSummary from '../components/PaybackSummary';
import { usePaybackColumns } from '../hooks/usePaybackColumns';

type Params = NonNullable<Routes['Paybacks']>;

export default function PaybacksScreen({ first, open }: Params) {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const pane = useDetailPane('Donor', open);
  const columns = usePaybackColumns();
  const worstFirst = first === 'worst';
  const ranking = useList('listPaybacks', { worstFirst });
  const change = (patch: Params) => dispatch(CommonActions.setParams(patch));

  return (
    <SplitListPage
      pane={pane}
      card={DonorCardScreen}
      bar={{ title: t('analytics.paybacks') }}
      list={ranking}
      keyOf={donor => donor.id}
      columns={columns}
      summary={PaybackSummary}
      empty={{ icon: mdiCarOutline, title: t('analytics.noDonors') }}
    >
      <Chips
        chips={[
          {
            label: t('analytics.bestFirst'),
            isChecked: !worstFirst,
            onPress: () => change({ first: undefined }),
          },
          {
            label: t('analytics.worstFirst'),
            isChecked: worstFirst,
            onPress: () => change({ first: 'worst' }),
          },
        ]}
      />
    </SplitListPage>
  );
}
