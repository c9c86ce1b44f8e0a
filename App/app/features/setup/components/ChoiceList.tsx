import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { mdiMagnify } from '@mdi/js';

import { foldWords, hasWord, searchWords } from '@unbolt/data/search/folding';
import type { SetupChoice } from '@unbolt/data/setup/schema';

import Button from '@app/components/Button';
import RowList from '@app/components/list/RowList';
import Row from '@app/components/Row';
import SearchField from '@app/components/SearchField';
import Text from '@app/components/Text';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';
import { useShortcut } from '@app/hooks/useShortcut';
import { GUTTER, usePalette } from '@app/theme';

interface Props {
  title: string;
  placeholder: string;
  choices: SetupChoice[];
  chosen: string;
  onChoose(value: string): void;
}

const wholeList = {
  failure: undefined,
  hasMore: false,
  retry() {},
  loadMore() {},
};

/** A picker for the wizard, which runs before there is a navigator to open sheets. */
export default function ChoiceList({
  title,
  placeholder,
  choices,
  chosen,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const isDesk = useIsDesk();
  const [q = '', searchField] = useSearchText();
  const cancel = () => onChoose(chosen);
  useShortcut('Escape', cancel);

  const words = searchWords(q);
  const data = choices
    .map(choice => ({ ...choice, label: choice.value.replaceAll('_', ' ') }))
    .filter(({ label, detail }) =>
      words.every(word => hasWord(foldWords(`${label} ${detail}`), word)),
    )
    .sort((a, b) => Number(b.value === chosen) - Number(a.value === chosen));

  return (
    <SafeAreaView role="main" style={[styles.page, { backgroundColor: page }]}>
      <View style={styles.column}>
        <View style={styles.head}>
          <Text role="heading" size="title" style={styles.title}>
            {title}
          </Text>
          <Button isPlain label={t('common.cancel')} onPress={cancel} />
        </View>
        <RowList
          header={
            <SearchField
              autoFocus={isDesk}
              placeholder={placeholder}
              {...searchField}
            />
          }
          list={{ ...wholeList, key: q, data }}
          keyOf={choice => choice.value}
          renderRow={({ value, label, detail }) => (
            <Row
              label={label}
              detail={detail}
              isChecked={value === chosen}
              onPress={() => onChoose(value)}
            />
          )}
          empty={{ icon: mdiMagnify, title: t('search.nothing') }}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 480 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
