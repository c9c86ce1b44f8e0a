import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiBookshelf, mdiPlusCircleOutline } from '@mdi/js';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import RowList from '@app/components/list/RowList';
import Sheet from '@app/components/page/Sheet';
import Row from '@app/components/Row';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import TagCamera from '@app/features/scan/components/TagCamera';
import { useCameraSwitch } from '@app/features/scan/hooks/useCameraSwitch';
import { useCountShelf } from '@app/features/stocktakes/hooks/useCountShelf';
import { useAnswer, useAsk } from '@app/hooks/useAsk';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import { useShelfScan } from '../hooks/useShelfScan';
import { useWarehouses } from '../hooks/useWarehouses';

export default function ShelfPickerScreen({
  warehouseId,
  chosenId,
}: Routes['ShelfPicker']) {
  const { t } = useTranslation();
  const ask = useAsk();
  const answer = useAnswer('ShelfPicker');
  const canEdit = useCan('stock.edit');
  const [q, searchField] = useSearchText();
  const typed = searchField.value.trim();
  const isDesk = useIsDesk();
  const camera = useCameraSwitch();
  const { nameOf } = useWarehouses();
  const { canCount, lastCounted } = useCountShelf();
  const [miss, setMiss] = useState<string>();
  const scan = useShelfScan({ warehouseId, onShelf: answer, onMiss: setMiss });

  async function addShelves(id: string) {
    const [added, another] =
      (await ask('NewShelves', { warehouseId: id })) ?? [];
    if (added && !another) answer(added);
  }

  const header = (
    <>
      <SearchField
        placeholder={t('warehouses.code')}
        autoFocus={isDesk}
        value={searchField.value}
        onChange={text => {
          searchField.onChange(text);
          setMiss(undefined);
        }}
        onSubmit={() => typed && scan(typed)}
        onScan={scan}
        action={camera.action}
      />
      {miss ? <Banner tone="waiting" text={miss} /> : null}
      {camera.isOn && <TagCamera height={240} isQuiet onCode={scan} />}
      <Group>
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
      </Group>
    </>
  );

  return (
    <Sheet title={t('warehouses.pickShelf')} size="list">
      <RowList
        style={styles.rows}
        header={header}
        list={useList('listShelves', { warehouseId, q })}
        keyOf={shelf => shelf.id}
        renderRow={shelf => (
          <Row
            label={shelf.code}
            detail={
              warehouseId
                ? undefined
                : [nameOf(shelf.warehouseId), canCount && lastCounted(shelf)]
                    .filter(Boolean)
                    .join(' · ')
            }
            value={t('items.count', { count: shelf.itemCount })}
            isChecked={shelf.id === chosenId}
            onPress={() => answer(shelf)}
          />
        )}
        empty={{
          icon: mdiBookshelf,
          title: t(q ? 'search.nothing' : 'warehouses.noShelves'),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 12 } });
