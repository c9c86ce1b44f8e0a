import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  mdiDolly,
  mdiPrinterOutline,
  mdiRss,
  mdiTagEditOutline,
} from '@mdi/js';

import { MAX_BULK_ITEMS } from '@unbolt/data/items/schema';

import Button from '@app/components/Button';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useAsk } from '@app/hooks/useAsk';
import type { Selection } from '@app/hooks/useSelection';
import { usePalette } from '@app/theme';

export default function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { tell } = useNotices();
  const { wash } = usePalette();
  const count = selection.keys.size;
  const isTooMany = count > MAX_BULK_ITEMS;
  const isDisabled = !useIsOnline() || isTooMany;

  async function change(screen: 'Reprice' | 'Move' | 'SetExportGroup') {
    if (!(await ask(screen, { ids: [...selection.keys] }))) return;
    tell(t('items.changed', { count }));
    selection.clear();
  }

  async function print() {
    const source = { of: 'items' as const, itemIds: [...selection.keys] };
    if (await ask('PrintLabels', { source })) selection.clear();
  }

  const button = { isPlain: true, style: styles.button };
  return (
    <View style={[styles.bar, { backgroundColor: wash.accent }]}>
      <Text weight="semibold" style={styles.count}>
        {isTooMany
          ? t('items.tooManySelected', { limit: MAX_BULK_ITEMS })
          : t('items.selected', { total: count })}
      </Text>
      <Button
        {...button}
        icon={mdiTagEditOutline}
        label={t('items.reprice')}
        isDisabled={isDisabled}
        onPress={() => change('Reprice')}
      />
      <Button
        {...button}
        icon={mdiDolly}
        label={t('items.move')}
        isDisabled={isDisabled}
        onPress={() => change('Move')}
      />
      <Button
        {...button}
        icon={mdiRss}
        label={t('feeds.setGroup')}
        isDisabled={isDisabled}
        onPress={() => change('SetExportGroup')}
      />
      <Button
        {...button}
        icon={mdiPrinterOutline}
        label={t('labels.printMany')}
        isDisabled={isDisabled}
        onPress={print}
      />
      <Button
        {...button}
        label={t('items.deselect')}
        onPress={selection.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 16,
    borderRadius: 10,
  },
  count: { flexGrow: 1 },
  // As high as the chips that the bar replaces, so that the rows stay under the pointer.
  button: { minHeight: 34 },
});
