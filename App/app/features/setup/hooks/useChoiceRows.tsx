import { useTranslation } from 'react-i18next';

import { mdiMagnify } from '@mdi/js';

import { foldWords, hasWord, searchWords } from '@unbolt/data/search/folding';
import type {
  RegionChoices,
  RegionField,
  SetupChoice,
} from '@unbolt/data/setup/schema';

import type { RowListProps } from '@app/components/list/RowList';
import Row from '@app/components/Row';
import type { Read } from '@app/data/hooks/useRead';
import { useSearchText } from '@app/hooks/useSearchText';

const lists = { timeZone: 'timeZones', currency: 'currencies' } as const;

const labelOf = ({ value }: SetupChoice) => value.replaceAll('_', ' ');

/** A searchable list of time zones or currencies, with the chosen one first. */
export function useChoiceRows(
  field: RegionField,
  read: Read<RegionChoices>,
  chosen: string,
  onChoose: (value: string) => void,
) {
  const { t } = useTranslation();
  const [q = '', searchField] = useSearchText();
  const words = searchWords(q);
  const data = read.data?.[lists[field]]
    .filter(choice =>
      words.every(word =>
        hasWord(foldWords(`${labelOf(choice)} ${choice.detail}`), word),
      ),
    )
    .sort((a, b) => Number(b.value === chosen) - Number(a.value === chosen));

  const rows: RowListProps<SetupChoice> = {
    list: { ...read, key: q, data, hasMore: false, loadMore() {} },
    keyOf: choice => choice.value,
    renderRow: choice => (
      <Row
        label={labelOf(choice)}
        detail={choice.detail}
        isChecked={choice.value === chosen}
        onPress={() => onChoose(choice.value)}
      />
    ),
    empty: { icon: mdiMagnify, title: t('search.nothing') },
  };
  return {
    title: t(`settings.${field}`),
    search: { placeholder: t(`setup.search.${field}`), ...searchField },
    rows,
  };
}
