import { useTranslation } from 'react-i18next';

import { mdiBookshelf, mdiPlusCircleOutline } from '@mdi/js';

import PickerSheet from '@app/components/list/PickerSheet';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { useAnswer, useAsk } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

export default function ShelfPickerScreen({
  warehouseId,
  chosenId,
}: Routes['ShelfPicker']) {
  const { t } = useTranslation();
  const ask = useAsk();
  const answer = useAnswer('ShelfPicker');
  const canEdit = useCan('stock.edit');
  const [q, searchField] = useSearchText();

  async function addShelves(id: string) {
    const [added, another] =
      (await ask('NewShelves', { warehouseId: id })) ?? [];
    if (added && !another) answer(added);
  }

  return (
    <PickerSheet
      title={t('warehouses.pickShelf')}
      search={{ placeholder: t('warehouses.code'), ...searchField }}
      list={useList('listShelves', { warehouseId, q })}
      keyOf={shelf => shelf.id}
      renderRow={shelf => (
        <Row
          label={shelf.code}
          value={t('items.count', { count: shelf.itemCount })}
          isChecked={shelf.id === chosenId}
          onPress={() => answer(shelf)}
        />
      )}
      empty={{
        icon: mdiBookshelf,
        title: t(q ? 'search.nothing' : 'warehouses.noShelves'),
      }}
    >
      {canEdit && warehouseId ? (
        <Row
          label={t('warehouses.addShelves')}
          icon={mdiPlusCircleOutline}
          ink="accent"
          onPress={() => addShelves(warehouseId)}
        />
      ) : null}
      {chosenId !== undefined && (
        <Row
          label={t('warehouses.noShelf')}
          isChecked={!chosenId}
          onPress={() => answer(null)}
        />
      )}
    </PickerSheet>
  );
}
