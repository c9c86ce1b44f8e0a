import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiMagnify } from '@mdi/js';

import Banner from '@app/components/Banner';
import RowList from '@app/components/list/RowList';
import Sheet from '@app/components/page/Sheet';
import SearchField from '@app/components/SearchField';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import { useDevice } from '@app/device/Device';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { useAnswer } from '@app/hooks/useAsk';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';
import { GUTTER } from '@app/theme';

import TagCamera from '../components/TagCamera';
import { useCameraSwitch } from '../hooks/useCameraSwitch';
import { itemsOf, useFindPart } from '../hooks/useFindPart';

export default function ItemPickerScreen({
  status,
  code: firstCode,
}: Routes['ItemPicker']) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const isDesk = useIsDesk();
  const answer = useAnswer('ItemPicker');
  const findPart = useFindPart(status);
  const [q, field] = useSearchText();
  const camera = useCameraSwitch();
  const [sharedCode, setSharedCode] = useState<string>();
  const [note, setNote] = useState<string>();
  const hits = useList('search', {
    mode: sharedCode ? 'scan' : 'advanced',
    q: sharedCode ?? q,
    status,
    deleted: 'hidden',
  });
  const items = useMemo(() => hits.data && itemsOf(hits.data), [hits.data]);

  function type(text: string) {
    field.onChange(text);
    setSharedCode(undefined);
    setNote(undefined);
  }

  async function scan(code: string) {
    const found = await findPart(code);
    if (found.kind === 'one') {
      answer(found.item);
    } else if (found.kind === 'several') {
      field.onChange(code);
      setSharedCode(code);
      camera.turnOff();
      setNote(t('scan.several'));
    } else {
      setNote(found.why);
      buzz('bad');
    }
  }

  /** Typed text is a code only if some card has it. Otherwise it is words, already searched for. */
  async function submit() {
    const found = await findPart(field.value.trim());
    if (found.kind === 'one') answer(found.item);
    if (found.kind === 'refused') setNote(found.why);
  }

  const scanFirst = useEffectEvent(scan);
  useEffect(() => {
    if (firstCode) void scanFirst(firstCode);
  }, [firstCode]);

  return (
    <Sheet title={t('scan.pickPart')} size="list">
      <View style={styles.head}>
        <SearchField
          placeholder={t('search.byWordsField')}
          autoFocus={isDesk}
          value={field.value}
          onChange={type}
          onSubmit={field.value.trim() ? submit : undefined}
          onScan={scan}
          action={camera.action}
        />
        {note && <Banner tone="waiting" text={note} />}
      </View>
      <RowList
        // A new key brings the list back to its top, where the camera is.
        list={{ ...hits, data: items, key: `${hits.key} ${camera.isOn}` }}
        header={camera.isOn && <TagCamera height={260} onCode={scan} />}
        keyOf={item => item.id}
        renderRow={item => (
          <Touchable onPress={() => answer(item)}>
            <ItemSummary row={item} />
          </Touchable>
        )}
        empty={{
          icon: mdiMagnify,
          title: t('search.nothing'),
          hint: status && t(`scan.wanted.${status}`),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
