import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { RegionChoices, RegionField } from '@unbolt/data/setup/schema';

import Button from '@app/components/Button';
import RowList from '@app/components/list/RowList';
import KeyboardRoom from '@app/components/page/KeyboardRoom';
import SearchField from '@app/components/SearchField';
import Text from '@app/components/Text';
import { useBackButton } from '@app/hooks/useBackButton';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useShortcut } from '@app/hooks/useShortcut';
import { GUTTER, usePalette } from '@app/theme';

import { useChoiceRows } from '../hooks/useChoiceRows';

interface Props {
  field: RegionField;
  choices: RegionChoices;
  chosen: string;
  onChoose(value: string): void;
}

/** A picker for the wizard, which runs before there is a navigator to open sheets. */
export default function ChoiceList({
  field,
  choices,
  chosen,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const isDesk = useIsDesk();
  const read = { data: choices, failure: undefined, retry() {} };
  const { title, search, rows } = useChoiceRows(field, read, chosen, onChoose);
  const cancel = () => onChoose(chosen);
  useShortcut('Escape', cancel);
  useBackButton(cancel);

  return (
    <SafeAreaView role="main" style={[styles.page, { backgroundColor: page }]}>
      <KeyboardRoom>
        <View style={styles.column}>
          <View style={styles.head}>
            <Text role="heading" size="title" style={styles.title}>
              {title}
            </Text>
            <Button isPlain label={t('common.cancel')} onPress={cancel} />
          </View>
          <RowList
            {...rows}
            header={<SearchField autoFocus={isDesk} {...search} />}
          />
        </View>
      </KeyboardRoom>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 480 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
