import { useTranslation } from 'react-i18next';

import { mdiHandshakeOutline } from '@mdi/js';

import ListRow from '@app/components/list/ListRow';
import PickerSheet from '@app/components/list/PickerSheet';
import { useList } from '@app/data/hooks/useList';
import { useAnswer } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import DealSummary from '../components/DealSummary';

export default function DealPickerScreen({ customerId }: Routes['DealPicker']) {
  const { t } = useTranslation();
  const answer = useAnswer('DealPicker');
  const [q, searchField] = useSearchText();
  return (
    <PickerSheet
      title={t('deals.pick')}
      search={{ placeholder: t('deals.search'), ...searchField }}
      list={useList('listDeals', q ? { q } : { customerId })}
      keyOf={deal => deal.id}
      renderRow={deal => (
        <ListRow row={deal} summary={DealSummary} onOpen={answer} />
      )}
      empty={{
        icon: mdiHandshakeOutline,
        title: t(q ? 'search.nothing' : 'deals.noneToPick'),
        hint: customerId && !q ? t('deals.noneToPickHint') : undefined,
      }}
    />
  );
}
