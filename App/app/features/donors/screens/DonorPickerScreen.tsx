import { useTranslation } from 'react-i18next';

import { mdiCarOutline, mdiPlusCircleOutline } from '@mdi/js';

import PickerSheet from '@app/components/list/PickerSheet';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { useAnswer, useAsk } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import DonorSummary from '../components/DonorSummary';

export default function DonorPickerScreen({
  chosenId,
  isFilter,
  isRequired,
}: Routes['DonorPicker']) {
  const { t } = useTranslation();
  const ask = useAsk();
  const answer = useAnswer('DonorPicker');
  const canCreate = useCan('donors.edit') && !isFilter;
  const [q, searchField] = useSearchText();

  async function create() {
    const donor = await ask('DonorEditor', {});
    if (donor) answer(donor);
  }

  return (
    <PickerSheet
      title={t('donors.pick')}
      search={{ placeholder: t('donors.search'), ...searchField }}
      list={useList('listDonors', { q })}
      keyOf={donor => donor.id}
      renderRow={donor => (
        <Touchable
          aria-pressed={donor.id === chosenId}
          onPress={() => answer(donor)}
        >
          <DonorSummary row={donor} isChecked={donor.id === chosenId} />
        </Touchable>
      )}
      empty={{
        icon: mdiCarOutline,
        title: t(q ? 'search.nothing' : 'donors.empty'),
      }}
    >
      {canCreate && (
        <Row
          label={t('donors.new')}
          icon={mdiPlusCircleOutline}
          ink="accent"
          onPress={create}
        />
      )}
      {!isRequired && (
        <Row
          label={t(isFilter ? 'common.all' : 'donors.none')}
          isChecked={!chosenId}
          onPress={() => answer(null)}
        />
      )}
    </PickerSheet>
  );
}
