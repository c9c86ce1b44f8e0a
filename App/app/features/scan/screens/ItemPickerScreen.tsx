import { useTranslation } from 'react-i18next';

import { mdiMagnify } from '@mdi/js';

import PickerSheet from '@app/components/list/PickerSheet';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { useAnswer } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

export default function ItemPickerScreen({ status }: Routes['ItemPicker']) {
  const { t } = useTranslation();
  const answer = useAnswer('ItemPicker');
  const [q, searchField] = useSearchText();

  return (
    <PickerSheet
      title={t('scan.pickPart')}
      search={{ placeholder: t('search.byWordsField'), ...searchField }}
      list={useList('listItems', { q, status })}
      keyOf={item => item.id}
      renderRow={item => (
        <Touchable onPress={() => answer(item)}>
          <ItemSummary row={item} />
        </Touchable>
      )}
      empty={{ icon: mdiMagnify, title: t('search.nothing') }}
    />
  );
}
